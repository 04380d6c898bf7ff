import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/design-system';
import { is24HourClock, parseWallTime } from '@/lib/text/format-time';

import type { TimePicker, TimePickerProps } from './time-picker';

function toWallTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** The wheel follows the phone's clock format by itself. */
function WheelPicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseWallTime(value)}
      onValueChange={(_event, date) => onChange(toWallTime(date))}
      style={styles.wheel}
    />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog on a re-render. */
function DialogPicker({ value, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: is24HourClock(),
      value: parseWallTime(value),
      onValueChange(_event, date) {
        onChange(toWallTime(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export const deviceTimePicker: TimePicker = {
  Picker: Platform.OS === 'android' ? DialogPicker : WheelPicker,
};

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
