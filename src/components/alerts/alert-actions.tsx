import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useStoreAlert } from '@/hooks/alerts/use-alerts';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useResolveAlert } from '@/lib/api/generated/endpoints/alerts';
import type { AlertResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

import { FixButton, FIXES } from './fix-button';
import { useAlertLink } from './use-alert-link';

/** The screen's footer: the fix if there is one and otherwise the link, then Mark resolved. */
export function AlertActions({ alert }: { alert: AlertResponse }): ReactElement {
  const link = useAlertLink(alert);
  const fix = FIXES[alert.rule];
  if (alert.status === 'resolved') {
    return <Button {...link} variant="secondary" />;
  }
  return (
    <>
      {fix ? (
        <FixButton alert={alert} fix={fix} />
      ) : (
        <Button {...link} variant={alert.category === 'security' ? 'secondary' : 'primary'} />
      )}
      <ResolveButton alert={alert} />
    </>
  );
}

/** The link, for an alert whose footer has a fix in its place. */
export function SecondaryAlertLink({ alert }: { alert: AlertResponse }): ReactElement | null {
  const link = useAlertLink(alert);
  return alert.status === 'open' && FIXES[alert.rule] ? <Button {...link} variant="text" /> : null;
}

function ResolveButton({ alert }: { alert: AlertResponse }): ReactElement {
  const { isEnabled } = useManagement();
  const storeAlert = useStoreAlert();
  const mutation = useResolveAlert({
    mutation: {
      onSuccess(resolvedAlert) {
        notify.success('Moved to Resolved');
        storeAlert(resolvedAlert);
      },
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });

  return (
    <Button
      label="Mark resolved"
      variant="secondary"
      isLoading={mutation.isPending}
      isDisabled={!isEnabled}
      onPress={() => mutation.mutate({ locationId: alert.locationId, alertId: alert.id })}
    />
  );
}
