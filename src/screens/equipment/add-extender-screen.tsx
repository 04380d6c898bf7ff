import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExtendersUnsupported } from '@/components/equipment/extenders-unsupported';
import { LabelClaim } from '@/components/equipment/label-claim';
import { Screen } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useExtenderAdvice } from '@/hooks/equipment/use-extender-advice';
import { useNodeCache } from '@/hooks/equipment/use-node-cache';
import { useClaimExtender } from '@/lib/api/generated/endpoints/nodes';
import { haptics } from '@/lib/haptics';

export function AddExtenderScreen(): ReactElement {
  const navigation = useNavigation();
  const locationId = useLocationId();
  const advice = useExtenderAdvice().data;
  const { storeNode } = useNodeCache();
  const claim = useClaimExtender({
    mutation: {
      onSuccess(node) {
        storeNode(node);
        navigation.dispatch(StackActions.replace('ExtenderPlacement', { nodeId: node.id }));
      },
      onError: () => haptics.error(),
    },
  });

  if (advice?.isSupported === false) {
    return (
      <Screen>
        <ExtendersUnsupported />
      </Screen>
    );
  }
  return (
    <LabelClaim
      role="extender"
      claim={claim}
      onConfirm={(data) => claim.mutate({ locationId, data })}
    />
  );
}
