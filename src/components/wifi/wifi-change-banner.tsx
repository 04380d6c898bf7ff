import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useChangeOutcome } from '@/hooks/wifi/use-change-outcome';
import { useStoredWifiChange } from '@/hooks/wifi/use-wifi-change';
import { isFailure } from '@/lib/wifi-change';

/** Links to a change whose outcome the user has not seen. */
export function WifiChangeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const outcome = useChangeOutcome(useStoredWifiChange().change);

  if (!outcome) return null;
  const action = { label: 'Show details', onPress: () => navigation.navigate('ChangeWifi') };
  if (isFailure(outcome)) {
    return (
      <Banner
        tone="danger"
        icon="wifi-alert"
        message="Your Wi-Fi wasn’t changed."
        action={action}
      />
    );
  }
  return outcome === 'applied' ? (
    <Banner tone="primary" icon="wifi-check" message="Your Wi-Fi was changed." action={action} />
  ) : (
    <Banner tone="info" icon="wifi-sync" message="Your Wi-Fi is being changed." action={action} />
  );
}
