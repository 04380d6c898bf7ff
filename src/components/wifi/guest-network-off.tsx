import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { useGuestChange } from '@/hooks/wifi/use-guest-change';
import { haptics } from '@/lib/haptics';
import { notify } from '@/lib/notify';

export function GuestNetworkOff(): ReactElement {
  const { isEnabled, disabledReason } = useManagement();
  const { sendChange, isSaving } = useGuestChange({
    onApplied: haptics.success,
    onError: notify.error,
  });

  return (
    <EmptyState
      icon="account-clock-outline"
      title="The guest network is off"
      message={
        disabledReason ?? 'Visitors get their own password and QR code, so yours stays private.'
      }
      action={{
        label: 'Turn on',
        accessibilityLabel: 'Turn on guest network',
        isLoading: isSaving,
        isDisabled: !isEnabled,
        onPress: () => sendChange({ isEnabled: true, endsAt: null }),
      }}
    />
  );
}
