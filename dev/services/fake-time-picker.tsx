import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import type { TimePicker, TimePickerProps } from '@/services/time-picker';

const WALL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function TextPicker({ label, value, onChange, onClose }: TimePickerProps): ReactElement {
  return (
    <TextField
      label={`${label} time`}
      hint="A 24-hour time, such as 21:30"
      defaultValue={value}
      keyboardType="numbers-and-punctuation"
      onChangeText={(text) => {
        const wallTime = text.trim().padStart(5, '0');
        if (WALL_TIME_PATTERN.test(wallTime)) onChange(wallTime);
      }}
      onSubmitEditing={onClose}
    />
  );
}

/** A text field in place of the system's wheel or dialog. Like those, it emits only valid times. */
export class FakeTimePicker implements TimePicker {
  readonly Picker = TextPicker;
}
