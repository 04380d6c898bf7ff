import { act, fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Presses the button as soon as it is on screen and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  // A press can start a service call, such as the camera's permission, that resolves at once.
  await act(async () => fireEvent.press(button));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
