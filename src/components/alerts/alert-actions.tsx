import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { useAlertLink } from '@/hooks/alerts/use-alert-link';
import { useStoreAlert } from '@/hooks/alerts/use-alerts';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useResolveAlert } from '@/lib/api/generated/endpoints/alerts';
import type { AlertResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

import { FixButton, getFix } from './fix-button';

/** The screen's footer: the fix if there is one and otherwise the link, then Mark resolved. */
export function AlertActions({ alert }: { alert: AlertResponse }): ReactElement {
  const link = useAlertLink(alert);
  const fix = getFix(alert);
  const resolveButton = alert.status === 'open' && <ResolveButton alert={alert} />;

  if (fix) {
    return (
      <>
        <FixButton alert={alert} fix={fix} />
        {resolveButton}
      </>
    );
  }
  // The main actions of a device's security alert are in the content, which needs the room.
  if (alert.category === 'security') {
    return (
      <ButtonRow>
        <Button {...link} variant="secondary" />
        {resolveButton}
      </ButtonRow>
    );
  }
  return (
    <>
      <Button {...link} variant={alert.status === 'open' ? 'primary' : 'secondary'} />
      {resolveButton}
    </>
  );
}

/** The link, for an alert whose footer has a fix in its place. */
export function SecondaryAlertLink({ alert }: { alert: AlertResponse }): ReactElement | null {
  const link = useAlertLink(alert);
  return getFix(alert) ? <Button {...link} variant="text" /> : null;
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
