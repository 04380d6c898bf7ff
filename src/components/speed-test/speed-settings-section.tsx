import type { ReactElement } from 'react';

import { QueryContent } from '@/components/status/query-content';
import { ListGroup, ListRow, SkeletonList, Switch } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useSaveSpeedSettings, useSpeedSettings } from '@/hooks/speed-test/use-speed-settings';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { notify } from '@/lib/notify';

import { PlanSpeedRow } from './plan-speed-row';

export function SpeedSettingsSection(): ReactElement {
  return (
    <QueryContent query={useSpeedSettings()} skeleton={<SkeletonList rowCount={2} />}>
      {({ planSpeedMbps, isNightlyTestEnabled }) => (
        <ListGroup title="Speed tests">
          <PlanSpeedRow planSpeedMbps={planSpeedMbps} />
          <ListRow
            icon="weather-night"
            tone="info"
            title="Nightly test"
            subtitle="Runs between 1 and 6 AM, and uses some data"
            control={<NightlyTestSwitch isOn={isNightlyTestEnabled} />}
          />
        </ListGroup>
      )}
    </QueryContent>
  );
}

function NightlyTestSwitch({ isOn }: { isOn: boolean }): ReactElement {
  const locationId = useLocationId();
  const { isEnabled } = useManagement();
  const mutation = useSaveSpeedSettings();
  return (
    <Switch
      label="Nightly test"
      value={isOn}
      isDisabled={!isEnabled}
      isLoading={mutation.isPending}
      onChange={(isNightlyTestEnabled) =>
        mutation.mutate(
          { locationId, data: { isNightlyTestEnabled } },
          { onError: (error) => notify.error(getErrorMessage(error)) },
        )
      }
    />
  );
}
