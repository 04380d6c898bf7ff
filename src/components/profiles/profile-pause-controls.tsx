import type { ReactElement } from 'react';

import { AllowanceBanner } from '@/components/pauses/allowance-banner';
import { usePauseFlow } from '@/components/pauses/use-pause-flow';
import { Banner, ListGroup, ListRow, Switch } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { ProfileResponse } from '@/lib/api/generated/models';
import { isPauseDeferred, PAUSE_UNTIL_RESUMED, toProfileSubject } from '@/lib/pause-actions';
import { isOutdated } from '@/lib/pause-boundary';
import { describeProfileStatus, formatBoundary } from '@/lib/text/pause-text';

export function ProfilePauseControls({ profile }: { profile: ProfileResponse }): ReactElement {
  const { pauseState, pausedNow, pausedUntil } = profile;
  const flow = usePauseFlow();
  const clock = useLocationClock();
  const { isEnabled } = useManagement();
  const isDisabled = !isEnabled || flow.isPending;
  const subject = toProfileSubject(profile);
  const status = describeProfileStatus(profile, clock);
  const canAllow = pauseState.isPaused || pauseState.allowedUntil !== null;
  const manualEnd = pausedUntil ? formatBoundary(pausedUntil, clock) : 'you turn it off';

  return (
    <>
      {(pauseState.isPaused || isOutdated(pauseState, clock.now)) && (
        <Banner tone="info" icon="pause-circle-outline" message={status} />
      )}
      <AllowanceBanner pauseState={pauseState} />
      <ListGroup>
        <ListRow
          icon="pause"
          tone="info"
          title="Pause now"
          subtitle={`Until ${manualEnd}`}
          control={
            <Switch
              label="Pause now"
              value={pausedNow}
              isLoading={flow.isPending}
              isDisabled={!isEnabled}
              onChange={(isOn) =>
                flow.applyChange(subject, isOn ? PAUSE_UNTIL_RESUMED : { type: 'resume' })
              }
            />
          }
        />
        <ListRow
          icon={canAllow ? 'timer-plus-outline' : 'timer-outline'}
          tone={canAllow ? 'primary' : 'info'}
          title={canAllow ? 'Allow extra time' : 'Pause for…'}
          subtitle={canAllow ? '15, 30 or 60 min' : '30 minutes, 1 hour or until morning'}
          isDisabled={isDisabled}
          onPress={() => flow.openOptions(subject)}
        />
        {isPauseDeferred(pauseState) && (
          <ListRow
            icon="timer-off-outline"
            tone="info"
            title="End extra time"
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => flow.applyChange(subject, { type: 'endAllowance' })}
          />
        )}
      </ListGroup>
      {flow.sheets}
    </>
  );
}
