import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { notify } from '@/lib/notify';

import { Sheet } from './sheet';
import { Text } from './text';
import { TextPromptSheet } from './text-prompt-sheet';
import { ToastHost } from './toast-host';

function TwoSheets({ visibleName }: { visibleName: string | null }) {
  return (
    <>
      {['First', 'Second'].map((name) => (
        <Sheet key={name} isVisible={name === visibleName} onClose={jest.fn()}>
          <Text>{name}</Text>
        </Sheet>
      ))}
      <ToastHost />
    </>
  );
}

test('presents the next sheet only after the previous one has closed', async () => {
  render(<TwoSheets visibleName="First" />);

  screen.rerender(<TwoSheets visibleName="Second" />);

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

test('does not block later sheets with one that closed before it was presented', async () => {
  function WithdrawnSheet() {
    const [visibleName, setVisibleName] = useState('First');
    // eslint-disable-next-line react-hooks/set-state-in-effect -- closes in the commit that opens
    useEffect(() => setVisibleName('Second'), []);
    return <TwoSheets visibleName={visibleName} />;
  }

  render(<WithdrawnSheet />);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('keeps a toast visible after the sheet that showed it closes', async () => {
  render(<TwoSheets visibleName="First" />);
  await act(async () => notify.success('Saved'));

  screen.rerender(<TwoSheets visibleName={null} />);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('TextPromptSheet', () => {
  function renderPrompt() {
    const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
    render(
      <TextPromptSheet
        isVisible
        title="Rename"
        label="Name"
        initialValue="Tablet"
        schema={z.string().trim().min(1, 'Enter a name.')}
        {...handlers}
      />,
    );
    return handlers;
  }

  test('shows the schema error and does not submit invalid text', async () => {
    const { onSubmit } = renderPrompt();

    fireEvent.changeText(screen.getByLabelText('Name'), ' ');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('asks before it discards an edit', async () => {
    const { onClose } = renderPrompt();

    fireEvent.changeText(screen.getByLabelText('Name'), 'Tablet 2');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your change?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
