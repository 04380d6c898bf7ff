import { type ReactElement, useState } from 'react';

import { Button, ConfirmSheet, InlineError } from '@/components/ui';
import { useStoreAlert } from '@/hooks/alerts/use-alerts';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useFixAlert } from '@/lib/api/generated/endpoints/alerts';
import type { AlertResponse, AlertRule } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

interface Fix {
  label: string;
  successMessage: string;
  /** A consequence that the user confirms first. */
  warning?: string;
}

const FIXES: Partial<Record<AlertRule, Fix>> = {
  weak_encryption: {
    label: 'Secure my Wi-Fi',
    successMessage: 'Your Wi-Fi is secure again',
    warning:
      'Every device on your Wi-Fi disconnects for a moment. Some may ask for the password, and very old ones may not be able to rejoin.',
  },
  wps_pin: { label: 'Turn off PIN pairing', successMessage: 'PIN pairing is off' },
  remote_administration: {
    label: 'Turn off remote access',
    successMessage: 'Remote access is off',
  },
  upnp_port: { label: 'Close ports', successMessage: 'The ports are closed' },
};

/** An alert that was only marked resolved keeps its fix, because the setting is still insecure. */
export function getFix({ rule, resolution }: AlertResponse): Fix | undefined {
  return resolution === 'cleared' ? undefined : FIXES[rule];
}

export function FixButton({ alert, fix }: { alert: AlertResponse; fix: Fix }): ReactElement {
  const { isEnabled } = useManagement();
  const storeAlert = useStoreAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useFixAlert({
    mutation: {
      onSuccess(fixedAlert) {
        notify.success(fix.successMessage);
        storeAlert(fixedAlert);
      },
    },
  });

  function applyFix(): void {
    setIsConfirming(false);
    mutation.mutate({ locationId: alert.locationId, alertId: alert.id });
  }

  return (
    <>
      <InlineError message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        label={fix.label}
        icon="shield-check-outline"
        isLoading={mutation.isPending}
        isDisabled={!isEnabled}
        onPress={fix.warning ? () => setIsConfirming(true) : applyFix}
      />
      {fix.warning && (
        <ConfirmSheet
          isVisible={isConfirming}
          icon="wifi-lock"
          title="Devices will reconnect"
          message={fix.warning}
          confirmLabel="Secure now"
          isDisabled={!isEnabled}
          onConfirm={applyFix}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
