import { act, fireEvent, screen } from '@testing-library/react-native';

import { LocationTabs } from '@/navigation/location-tabs';
import { navigationRef } from '@/navigation/navigation-ref';
import { RootStack } from '@/navigation/root-stack';

import { settleApp } from './time';

type Element = ReturnType<typeof screen.getByRole>;

/** A function that operates each control, by a label that is unique on the screen. */
type Controls = Map<string, () => void>;

/** The control `label`, operated while the screen has the controls that `stateKey` lists. */
interface Step {
  stateKey: string;
  label: string;
}

const CONTROL_ROLES = /^(button|checkbox|combobox|link|menuitem|radio|switch|tab)$/;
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

/** Mounts the screen anew, above a small screen that gives it somewhere to go back to. */
export async function openScreen(name: string, params?: object): Promise<void> {
  const route = TAB_NAMES.includes(name)
    ? { name: 'Tabs', state: { routes: [{ name }] } }
    : { name, params };
  act(() => navigationRef.resetRoot({ routes: [{ name: 'DeleteAccount', key: 'base' }, route] }));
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
  let controls: Controls = new Map();
  const hasLeft = (): boolean => navigationRef.getCurrentRoute()?.name !== name;
  const getStateKey = (): string => [...controls.keys()].join();

  async function readScreen(): Promise<void> {
    if (!hasLeft()) await fillFields();
    controls = hasLeft() ? new Map() : findControls();
  }

  async function mountScreen(): Promise<void> {
    await openScreen(name, params);
    await readScreen();
  }

  async function performAction(action: (() => void) | undefined): Promise<void> {
    action?.();
    await settleApp();
    await readScreen();
  }

  /** Returns to the end of `path`, from the step that is on screen or else from a new mount. */
  async function replayPath(path: Step[], stateKey: string): Promise<void> {
    if (hasLeft() && navigationRef.canGoBack())
      await performAction(() => act(navigationRef.goBack));
    const stepIndex = [...path.map((step) => step.stateKey), stateKey].indexOf(getStateKey());
    if (stepIndex === -1) await mountScreen();
    for (const { label } of path.slice(Math.max(stepIndex, 0))) {
      await performAction(controls.get(label));
    }
  }

  async function explorePath(path: Step[]): Promise<void> {
    onReveal?.();
    const stateKey = getStateKey();
    const newLabels = [...controls.keys()].filter((label) => !visitedLabels.has(label));
    newLabels.forEach((label) => visitedLabels.add(label));
    for (const label of newLabels) {
      if (getStateKey() !== stateKey) await replayPath(path, stateKey);
      await performAction(controls.get(label));
      if (!hasLeft() && getStateKey() !== stateKey) {
        await explorePath([...path, { stateKey, label }]);
      }
    }
  }

  await mountScreen();
  await explorePath([]);
}

function findControls(): Controls {
  const controls: Controls = new Map();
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
