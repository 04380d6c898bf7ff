import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { TimeFields } from '@/components/time/time-fields';
import { Chip, FormTextField, InlineError, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import {
  SCHEDULE_PRESETS,
  type scheduleSchema,
  type ScheduleValues,
} from '@/lib/schemas/schedule-schema';
import { describeScheduleEffect } from '@/lib/text/schedule-text';
import { getTimeZoneCity } from '@/lib/text/time-zone-text';

import { DayPicker } from './day-picker';

interface ScheduleFieldsProps {
  form: UseFormReturn<ScheduleValues, unknown, z.output<typeof scheduleSchema>>;
  hasPresets: boolean;
}

export function ScheduleFields({ form, hasPresets }: ScheduleFieldsProps): ReactElement {
  const { control } = form;
  const location = useCurrentLocation();
  const { errors } = useFormState({ control });
  const [name, days, start, end] = useWatch({ control, name: ['name', 'days', 'start', 'end'] });

  function setValues(values: Partial<ScheduleValues>): void {
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true, keepErrors: true });
    // One time can make the other invalid.
    void form.trigger();
  }

  function applyPreset(preset: ScheduleValues): void {
    const isNameTyped = name.trim() !== '' && !SCHEDULE_PRESETS.some((item) => item.name === name);
    setValues(isNameTyped ? { ...preset, name } : preset);
  }

  const zoneText =
    location &&
    `Times are in ${location.name}’s time zone (${getTimeZoneCity(location.timeZone)}).`;

  return (
    <>
      {hasPresets && (
        <View style={styles.presets}>
          {SCHEDULE_PRESETS.map((preset) => (
            <Chip
              key={preset.name}
              label={preset.name}
              isSelected={
                preset.start === start && preset.end === end && `${preset.days}` === `${days}`
              }
              onPress={() => applyPreset(preset)}
            />
          ))}
        </View>
      )}
      <FormTextField control={control} name="name" label="Name (optional)" returnKeyType="done" />
      <View style={styles.days}>
        <SectionHeader title="Starts on" />
        <DayPicker value={days} onChange={(value) => setValues({ days: value })} />
        <InlineError message={errors.days?.message} />
      </View>
      <TimeFields
        fields={[
          { label: 'From', value: start, onChange: (value) => setValues({ start: value }) },
          {
            label: 'Until',
            note: end < start ? 'next day' : undefined,
            value: end,
            onChange: (value) => setValues({ end: value }),
          },
        ]}
      />
      <InlineError message={errors.end?.message} />
      <Text variant="caption" color="textMuted">
        {[describeScheduleEffect({ days, start, end }), zoneText].filter(Boolean).join(' ')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  days: { gap: spacing.sm },
});
