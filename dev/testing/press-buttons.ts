import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Presses each button in turn, as soon as it is on screen and enabled. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
    fireEvent.press(screen.getByRole('button', { name }));
  }
}
