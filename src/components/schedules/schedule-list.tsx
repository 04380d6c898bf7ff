import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow, Switch } from '@/components/ui';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useSaveSchedule } from '@/hooks/profiles/use-save-schedule';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ProfileResponse, ScheduleResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { MAX_SCHEDULES, SCHEDULE_LIMIT_MESSAGE } from '@/lib/profile-limits';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatDays, formatTimeRange, isOvernight } from '@/lib/text/schedule-text';

import { ScheduleEditor } from './schedule-editor';

export function ScheduleList({ profile }: { profile: ProfileResponse }): ReactElement {
  const { schedules, deviceIds } = profile;
  const { isEnabled } = useManagement();
  const thisPhoneId = useThisPhoneId();
  const [target, setTarget] = useState<ScheduleResponse | 'new' | null>(null);
  const warning = deviceIds.some((id) => id === thisPhoneId)
    ? `This phone is in ${profile.name}, so its schedules pause it too.`
    : undefined;

  function addSchedule(): void {
    if (schedules.length >= MAX_SCHEDULES) notify.error(SCHEDULE_LIMIT_MESSAGE);
    else setTarget('new');
  }

  return (
    <>
      <ListGroup title={`Schedules · ${schedules.length} of ${MAX_SCHEDULES}`} footer={warning}>
        {schedules.map((schedule) => (
          <ScheduleRow
            key={schedule.id}
            profile={profile}
            schedule={schedule}
            onPress={() => setTarget(schedule)}
          />
        ))}
        <ListRow
          icon="plus"
          tone="primary"
          title="Add schedule"
          subtitle={schedules.length === 0 ? 'For school nights, homework or dinner' : undefined}
          accessibilityLabel="Add schedule"
          hasChevron={false}
          isDisabled={!isEnabled}
          onPress={addSchedule}
        />
      </ListGroup>
      {target && (
        <ScheduleEditor
          profile={profile}
          schedule={target === 'new' ? undefined : target}
          warning={warning}
          onHidden={() => setTarget(null)}
        />
      )}
    </>
  );
}

interface ScheduleRowProps {
  profile: ProfileResponse;
  schedule: ScheduleResponse;
  onPress: () => void;
}

function ScheduleRow({ profile, schedule, onPress }: ScheduleRowProps): ReactElement {
  const { id, name, days, start, end, enabled } = schedule;
  const { isEnabled } = useManagement();
  const saving = useSaveSchedule(profile, id);
  const title = name ?? formatDays(days);
  const subtitle = joinDetails(name && formatDays(days), formatTimeRange(start, end));

  function setEnabled(isOn: boolean): void {
    // Unlike a callback of `mutate`, the promise reports a failure after the screen has closed.
    saving.mutateAsync({ name, days, start, end, enabled: isOn }).then(
      () => notify.success(`Schedule turned ${isOn ? 'on' : 'off'}`),
      (error) => notify.error(getErrorMessage(error)),
    );
  }

  return (
    <ListRow
      icon={isOvernight(schedule) ? 'weather-night' : 'clock-outline'}
      tone={enabled ? 'info' : 'textMuted'}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={isEnabled && !saving.isPending ? onPress : undefined}
      control={
        <Switch
          label={name ?? `${title}, ${subtitle}`}
          value={enabled}
          isLoading={saving.isPending}
          isDisabled={!isEnabled}
          onChange={setEnabled}
        />
      }
    />
  );
}
