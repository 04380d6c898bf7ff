import { act, fireEvent, screen } from '@testing-library/react-native';

import { LocationTabs } from '@/navigation/location-tabs';
import { navigationRef } from '@/navigation/navigation-ref';
import { RootStack } from '@/navigation/root-stack';

type Element = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLES = /^(button|checkbox|combobox|link|menuitem|radio|switch|tab)$/;
// Longer than a sheet's animation.
const SETTLE_MS = 300;
// The first pattern that matches a field's label gives a value that its form accepts.
const FIELD_VALUES: [RegExp, string][] = [
  [/search/i, ''],
  [/e-mail/i, 'other@example.com'],
  [/MAC/, 'A4:11:62:0B:3C:77'],
  [/code/i, 'ABCDEFGHJKMN'],
  [/phone|size|speed/i, '5550100'],
  [/.*/, 'Valid123'],
];

const TAB_NAMES = Object.keys(LocationTabs.config.screens);

/** Every screen of a signed-in user, read from the navigators so that none can be left out. */
export const SCREEN_NAMES = [
  ...TAB_NAMES,
  ...Object.keys(RootStack.config.groups.account.screens),
  ...Object.keys(RootStack.config.groups.location.screens).filter((name) => name !== 'Tabs'),
];

/** Runs the timers and requests that are due soon. It requires Jest's fake timers. */
export async function settleApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Mounts the screen anew, above a Locations screen that stays mounted. */
export async function openScreen(name: string, params?: object): Promise<void> {
  const route = TAB_NAMES.includes(name)
    ? { name: 'Tabs', state: { routes: [{ name }] } }
    : { name, params };
  act(() => navigationRef.resetRoot({ routes: [{ name: 'Locations', key: 'base' }, route] }));
  await settleApp();
}

/**
 * Fills every field of a screen and operates every enabled control, including those that another
 * control reveals. A control that leads to another screen is pressed, but not followed.
 * `onReveal` is called for the initial set of controls, and whenever a control changes that set.
 */
export async function operateAllControls(
  name: string,
  params?: object,
  onReveal?: () => void,
): Promise<void> {
  const visitedLabels = new Set<string>();

  async function replayPath(path: string[]): Promise<void> {
    await openScreen(name, params);
    await fillFields();
    for (const label of path) await operateControl(label);
  }

  async function explorePath(path: string[]): Promise<void> {
    onReveal?.();
    const labels = [...findControls().keys()];
    const newLabels = labels.filter((label) => !visitedLabels.has(label));
    newLabels.forEach((label) => visitedLabels.add(label));
    let isChanged = false;
    for (const label of newLabels) {
      if (isChanged) await replayPath(path);
      await operateControl(label);
      const hasLeft = navigationRef.getCurrentRoute()?.name !== name;
      isChanged = hasLeft || [...findControls().keys()].join() !== labels.join();
      if (isChanged && !hasLeft) await explorePath([...path, label]);
    }
  }

  await replayPath([]);
  await explorePath([]);
}

async function operateControl(label: string): Promise<void> {
  findControls().get(label)?.();
  await settleApp();
  await fillFields();
}

/** Returns a function that operates each control, by a label that is unique on the screen. */
function findControls(): Map<string, () => void> {
  const controls = new Map<string, () => void>();
  function addControl(element: Element, action: string, operate: () => void): void {
    let label = `${action} ${getLabel(element)}`;
    while (controls.has(label)) label += ' again';
    controls.set(label, operate);
  }

  for (const element of screen.queryAllByRole(CONTROL_ROLES, { disabled: false })) {
    // Signing out works offline, and would end the crawl.
    if (getLabel(element) === 'Yes, sign out') continue;
    addControl(element, 'press', () => fireEvent.press(element));
    for (const { name: actionName } of element.props.accessibilityActions ?? []) {
      addControl(element, actionName, () =>
        fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
      );
    }
  }
  for (const field of findFields()) {
    addControl(field, 'submit', () => fireEvent(field, 'submitEditing'));
  }
  // Android's picker has no role.
  for (const picker of screen.root.findAll(({ props }) => props.enabled && props.onValueChange)) {
    const { value } = picker.props.children.at(-1).props;
    addControl(picker, 'select', () => fireEvent(picker, 'valueChange', value));
  }
  return controls;
}

function findFields(): Element[] {
  return screen.root.findAll(({ type }) => String(type) === 'TextInput');
}

async function fillFields(): Promise<void> {
  for (const field of findFields()) {
    const value = FIELD_VALUES.find(([pattern]) => pattern.test(getLabel(field)))?.[1];
    if (field.props.value !== value) await act(async () => fireEvent.changeText(field, value));
  }
}

export function getLabel({ props, children }: Element): string {
  return (
    props['aria-label'] ??
    props.accessibilityLabel ??
    children.map((child) => (typeof child === 'string' ? child : getLabel(child))).join('')
  );
}
