import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { DiscardSheet } from '@/components/status/discard-guard';
import { Banner, Button, ConfirmSheet, InlineError, Sheet } from '@/components/ui';
import { useProfileCache } from '@/hooks/profiles/use-profiles';
import { useSaveSchedule } from '@/hooks/profiles/use-save-schedule';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDeleteSchedule } from '@/lib/api/generated/endpoints/profiles';
import type { ProfileResponse, ScheduleResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { BLANK_SCHEDULE, scheduleSchema } from '@/lib/schemas/schedule-schema';

import { ScheduleFields } from './schedule-fields';

interface ScheduleEditorProps {
  profile: ProfileResponse;
  /** Undefined for a new schedule. */
  schedule: ScheduleResponse | undefined;
  warning?: string;
  /** The editor opens when it is mounted. Unmount it in this callback. */
  onHidden: () => void;
}

export function ScheduleEditor({
  profile,
  schedule,
  warning,
  onHidden,
}: ScheduleEditorProps): ReactElement {
  const { isEnabled, disabledReason } = useManagement();
  const { storeProfile } = useProfileCache();
  const [isVisible, setIsVisible] = useState(true);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const form = useForm({
    resolver: zodResolver(scheduleSchema),
    defaultValues: schedule
      ? { name: schedule.name ?? '', days: schedule.days, start: schedule.start, end: schedule.end }
      : BLANK_SCHEDULE,
  });
  const { isDirty } = useFormState({ control: form.control });
  const saving = useSaveSchedule(profile, schedule?.id);
  const deletion = useDeleteSchedule({
    mutation: {
      onSuccess(result) {
        storeProfile(result);
        setConfirmation(null);
        setIsVisible(false);
        notify.success('Schedule deleted');
      },
    },
  });

  const saveSchedule = form.handleSubmit((values) => {
    // The switch can have changed on another phone since the editor opened.
    const enabled = profile.schedules.find(({ id }) => id === schedule?.id)?.enabled ?? true;
    saving.mutate(
      { ...values, enabled },
      {
        onSuccess() {
          setIsVisible(false);
          notify.success(enabled ? 'Schedule saved' : 'Schedule saved. It’s still turned off.');
        },
      },
    );
  });

  function requestClose(): void {
    if (saving.isPending) return;
    if (isDirty) setConfirmation('discard');
    else setIsVisible(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={schedule ? 'Edit schedule' : 'New schedule'}
      onClose={requestClose}
      onHidden={onHidden}
      footer={
        <>
          <InlineError
            message={disabledReason ?? (saving.error && getErrorMessage(saving.error))}
          />
          <Button
            label="Save schedule"
            isLoading={saving.isPending}
            isDisabled={!isEnabled}
            onPress={() => void saveSchedule()}
          />
          {schedule && (
            <Button
              variant="dangerText"
              size="small"
              label="Delete schedule"
              isDisabled={!isEnabled || saving.isPending}
              onPress={() => setConfirmation('delete')}
            />
          )}
        </>
      }
    >
      {warning && <Banner tone="warning" icon="cellphone-off" message={warning} />}
      <ScheduleFields form={form} hasPresets={!schedule} />
      <DiscardSheet
        isVisible={confirmation === 'discard'}
        onClose={() => setConfirmation(null)}
        onDiscard={() => setIsVisible(false)}
      />
      {schedule && (
        <ConfirmSheet
          isVisible={confirmation === 'delete'}
          tone="danger"
          icon="trash-can-outline"
          title={`Delete ${schedule.name ?? 'this schedule'}?`}
          message={`It will no longer pause ${profile.name}. To stop it for a while instead, turn it off.`}
          confirmLabel="Delete"
          isLoading={deletion.isPending}
          isDisabled={!isEnabled}
          error={deletion.error && getErrorMessage(deletion.error)}
          onConfirm={() =>
            deletion.mutate({
              locationId: profile.locationId,
              profileId: profile.id,
              scheduleId: schedule.id,
            })
          }
          onClose={() => setConfirmation(null)}
        />
      )}
    </Sheet>
  );
}
