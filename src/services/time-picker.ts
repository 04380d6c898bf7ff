import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  /** A wall-clock time as "HH:mm". It belongs to no time zone. */
  value: string;
  onChange: (value: string) => void;
  /** Fires when a picker that is a dialog has closed. An inline picker never closes itself. */
  onClose: () => void;
}

export interface TimePicker {
  /** Shown while it is mounted. */
  Picker: ComponentType<TimePickerProps>;
}
