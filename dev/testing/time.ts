import { act } from '@testing-library/react-native';

// Longer than a sheet's animation.
const SETTLE_MS = 300;

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the timers and requests that are due soon. */
export function settleApp(): Promise<void> {
  return advanceTime(SETTLE_MS);
}
