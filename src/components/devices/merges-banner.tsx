import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useMergePairs } from '@/hooks/devices/use-device-merges';
import { formatCount } from '@/lib/text/format-quantity';

/** Links to the merges to confirm. Renders nothing while there are none. */
export function MergesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const deviceCount = new Set(useMergePairs().map((pair) => pair.device.id)).size;
  if (deviceCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="call-merge"
      message={`${formatCount(deviceCount, 'device')} may be back under a new address.`}
      action={{ label: 'Review and merge', onPress: () => navigation.navigate('DeviceMerges') }}
    />
  );
}
