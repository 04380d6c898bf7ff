import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useManagement } from '@/hooks/use-management';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRestartGateway } from '@/lib/api/generated/endpoints/nodes';
import { notify } from '@/lib/notify';

function describeRestartError(error: ApiError): string {
  // A gateway can go down before its answer, or the answer to this phone, has been sent.
  return ['gateway_timeout', 'timeout', 'network_error'].includes(error.code)
    ? 'We didn’t get a confirmation. Your gateway may be restarting anyway, so check its light before you try again.'
    : getErrorMessage(error);
}

export function GatewayActions(): ReactElement {
  const navigation = useNavigation();
  const locationId = useLocationId();
  const isOwner = useCurrentLocation()?.role === 'owner';
  const canRestart = useManagement().isEnabled;
  const canReplace = useManagement({ requiresGateway: false }).isEnabled && isOwner;
  const [isConfirming, setIsConfirming] = useState(false);
  const restart = useRestartGateway({
    mutation: {
      onSuccess() {
        setIsConfirming(false);
        notify.success('Restarting. Your internet will be back in about 2 minutes.');
      },
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="restart"
          title="Restart gateway"
          subtitle="Can fix a slow connection"
          isDisabled={!canRestart}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="swap-horizontal"
          title="Replace gateway"
          subtitle={isOwner ? 'Move every setting to a new one' : 'Only the owner can do this'}
          isDisabled={!canReplace}
          onPress={() => navigation.navigate('ReplaceGateway')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        icon="restart"
        title="Restart your gateway?"
        message="Every device loses internet for about 2 minutes, including this phone if it’s on your Wi-Fi. Your settings stay as they are."
        confirmLabel="Restart now"
        isLoading={restart.isPending}
        isDisabled={!canRestart}
        error={restart.error && describeRestartError(restart.error)}
        onConfirm={() => restart.mutate({ locationId })}
        onClose={() => setIsConfirming(false)}
        onHidden={restart.reset}
      />
    </>
  );
}
