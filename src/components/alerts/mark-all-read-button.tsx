import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useAlerts, useInvalidateAlerts } from '@/hooks/alerts/use-alerts';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useMarkAllAlertsRead } from '@/lib/api/generated/endpoints/alerts';
import { notify } from '@/lib/notify';

export function MarkAllReadButton(): ReactElement {
  const newestAlert = useAlerts('open').data?.[0];
  const unreadCount = useDashboard().data?.alerts.unreadCount;
  const { isEnabled } = useManagement({ requiresGateway: false });
  const invalidateAlerts = useInvalidateAlerts();
  const mutation = useMarkAllAlertsRead({
    mutation: {
      async onSuccess() {
        await invalidateAlerts();
        notify.success('All marked as read');
      },
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });

  function markAllRead(): void {
    if (newestAlert) {
      const { locationId, createdAt } = newestAlert;
      mutation.mutate({ locationId, data: { createdUntil: createdAt } });
    }
  }

  return (
    <IconButton
      icon="check-all"
      label="Mark all read"
      isDisabled={!isEnabled || !newestAlert || unreadCount === 0 || mutation.isPending}
      onPress={markAllRead}
    />
  );
}
