import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import Modal from 'react-native-modal';
import { z } from 'zod';

import { notify } from '@/lib/notify';

import { ConfirmSheet } from './confirm-sheet';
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

test('closes a nested sheet before its parent', async () => {
  const onHidden = jest.fn();
  const renderSheets = (isVisible: boolean) => (
    <Sheet isVisible={isVisible} onClose={jest.fn()} onHidden={onHidden}>
      <Sheet isVisible title="Nested" onClose={jest.fn()} />
    </Sheet>
  );
  render(renderSheets(true));

  screen.rerender(renderSheets(false));

  const modals = screen.UNSAFE_getAllByType(Modal);
  expect(modals.map((modal) => modal.props.isVisible)).toEqual([true, false]);
  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

describe('when another screen covers the screen of an open sheet', () => {
  const Stack = createNativeStackNavigator();

  async function coverSheet() {
    const navigation = createNavigationContainerRef();
    const onHidden = jest.fn();
    render(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {['Lower', 'Upper'].map((name) => (
            <Stack.Screen key={name} name={name}>
              {() => <Sheet isVisible title={name} onClose={jest.fn()} onHidden={onHidden} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await screen.findByText('Lower');
    act(() => navigation.navigate('Upper'));
    await screen.findByText('Upper');
    return { navigation, onHidden };
  }

  test('the sheet leaves without being reported as closed', async () => {
    const { onHidden } = await coverSheet();

    expect(screen.queryByText('Lower', { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(onHidden).not.toHaveBeenCalled();
  });

  test('the sheet returns with its screen', async () => {
    const { navigation } = await coverSheet();

    act(() => navigation.goBack());

    expect(await screen.findByText('Lower')).toBeOnTheScreen();
  });
});

test("closes on Android's back button", () => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Share" onClose={onClose} />);

  fireEvent(screen.getByText('Share'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Share', Sheet],
  ['Delete?', ConfirmSheet],
])('moves the focus of the screen reader to the title “%s”', async (title, TitledSheet) => {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  render(<TitledSheet isVisible title={title} confirmLabel="Delete" onClose={jest.fn()} />);

  await waitFor(() => expect(sendEvent.mock.lastCall?.[0].props.children).toBe(title));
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

  test('focuses its field once the sheet is in place', async () => {
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    renderPrompt();

    expect(focusInput).not.toHaveBeenCalled();
    await waitFor(() => expect(focusInput).toHaveBeenCalled());
  });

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
