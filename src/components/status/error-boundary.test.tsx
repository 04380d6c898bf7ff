import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { ErrorBoundary } from './error-boundary';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

function BrokenScreen(): never {
  throw new Error('Rendering failed');
}

test('offers a restart after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <ErrorBoundary onError={jest.fn()}>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Trellis' }));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
