import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the `Select` named `label`, by the steps of the current platform. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS !== 'ios') {
    fireEvent(await screen.findByLabelText(label), 'valueChange', value);
    return;
  }
  fireEvent.press(await screen.findByRole('button', { name: label }));
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  fireEvent.press(doneButton);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen());
}
