import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceTimePicker } from './device-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the options that the wheel on iOS, or the dialog on Android, received. */
function renderPicker(onChange = jest.fn()) {
  render(
    <deviceTimePicker.Picker label="Start" value="21:30" onChange={onChange} onClose={jest.fn()} />,
  );
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('opens on the given time', () => {
  const { value } = renderPicker();

  expect([value.getHours(), value.getMinutes()]).toEqual([21, 30]);
});

test('reports the chosen time as HH:mm', () => {
  const onChange = jest.fn();
  const { onValueChange } = renderPicker(onChange);

  act(() => onValueChange({}, new Date(2001, 0, 10, 7, 5)));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
