import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { getQuickAction, type PauseSubject } from '@/lib/pause-actions';

import { usePauseFlow } from './use-pause-flow';

/** The one-tap action for the subject's state, beside a button for the other options. */
export function PauseButtons({ subject }: { subject: PauseSubject }): ReactElement {
  const flow = usePauseFlow();
  const { isEnabled } = useManagement();
  const { label, icon, change } = getQuickAction(subject);
  const isActive = !subject.pauseState.isPaused && !subject.pauseState.allowedUntil;

  return (
    <>
      <ButtonRow>
        <Button
          label={label}
          icon={icon}
          isLoading={flow.isPending}
          isDisabled={!isEnabled}
          onPress={() => flow.applyChange(subject, change)}
        />
        <Button
          variant="secondary"
          label={isActive ? 'Pause for…' : 'More options'}
          icon={isActive ? 'timer-outline' : 'dots-horizontal'}
          isDisabled={!isEnabled || flow.isPending}
          onPress={() => flow.openOptions(subject)}
        />
      </ButtonRow>
      {flow.sheets}
    </>
  );
}
