import type { ReactElement } from 'react';

import { Banner, InlineError, ListGroup, ListRow, Switch } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useManagement } from '@/hooks/use-management';
import { useSaveTuning } from '@/hooks/equipment/use-tuning';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { TuningStatus } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { describeTuningLimits } from '@/lib/text/tuning-text';

export function TuningSwitch({ status }: { status: TuningStatus }): ReactElement {
  const locationId = useLocationId();
  const management = useManagement();
  const { mutate, isPending, error } = useSaveTuning();
  const limits = describeTuningLimits(status);

  function saveSetting(isEnabled: boolean): void {
    mutate(
      { locationId, data: { isEnabled } },
      { onSuccess: () => notify.success(`Automatic tuning is ${isEnabled ? 'on' : 'off'}`) },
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
      <InlineError message={error && getErrorMessage(error)} />
      {limits ? <Banner tone="info" message={limits} /> : null}
    </>
  );
}
