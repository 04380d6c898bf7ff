import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow, Switch } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useSaveTuning } from '@/hooks/tuning/use-tuning';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { TuningStatus } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { describeTuningLimits } from '@/lib/text/tuning-text';

export function TuningSwitch({ status }: { status: TuningStatus }): ReactElement {
  const locationId = useLocationId();
  const management = useManagement();
  const { mutate, isPending } = useSaveTuning();
  const limits = describeTuningLimits(status);

  function saveSetting(isEnabled: boolean): void {
    mutate(
      { locationId, data: { isEnabled } },
      {
        onSuccess: () => notify.success(`Automatic tuning is ${isEnabled ? 'on' : 'off'}`),
        onError: (error) => notify.error(getErrorMessage(error)),
      },
    );
  }

  return (
    <>
      <ListGroup
        footer={
          status.isEnabled
            ? 'When other Wi-Fi gets in the way or a signal is weak, Trellis makes a change and checks that it helped.'
            : 'Your gateway picks its own channels, and devices stay where they connect.'
        }
      >
        <ListRow
          icon="auto-fix"
          tone={status.isEnabled ? 'primary' : 'textMuted'}
          title="Automatic tuning"
          subtitle={status.isEnabled ? 'On, around the clock' : 'Off'}
          control={
            <Switch
              label="Automatic tuning"
              value={status.isEnabled}
              isLoading={isPending}
              isDisabled={!management.isEnabled}
              onChange={saveSetting}
            />
          }
        />
      </ListGroup>
      {limits ? <Banner tone="info" message={limits} /> : null}
    </>
  );
}
