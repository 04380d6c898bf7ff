import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { createFullHome } from '@dev/testing/create-full-home';
import { renderApp } from '@dev/testing/render-app';
import { getLabel, operateAllControls, SCREEN_NAMES } from '@dev/testing/screen-crawler';
import { pressButtons } from '@dev/testing/user-actions';

const STATE_BY_ROLE = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };

function isTextInput({ type }) {
  return type === 'TextInput';
}

// Every pressable renders a host view with these two handlers.
function isPressable({ type, props }) {
  return typeof type === 'string' && props.onClick && props.onStartShouldSetResponder;
}

function isInsideFocusTarget({ parent }) {
  if (!parent) return false;
  const isFocusTarget = typeof parent.type === 'string' && parent.props.accessible;
  return isFocusTarget || isInsideFocusTarget(parent);
}

function listControlDefects(control) {
  const { props } = control;
  const role = props.role ?? props.accessibilityRole;
  const stateName = STATE_BY_ROLE[role];
  const label = getLabel(control);
  return [
    !role && !isTextInput(control) && 'no role',
    !/\w/.test(label) && 'no label',
    stateName && props.accessibilityState?.[stateName] === undefined && `no ${stateName} state`,
    // A screen reader treats an accessible view as one element, and cannot reach its children.
    isInsideFocusTarget(control) && 'inside an accessible view',
  ]
    .filter(Boolean)
    .map((defect) => `${role ?? control.type} "${label}": ${defect}`);
}

function listDefects() {
  return screen.root
    .findAll((element) => isPressable(element) || isTextInput(element))
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap(listControlDefects);
}

test.each(SCREEN_NAMES)('every control of %s has a role, a label and its state', async (name) => {
  const { routeParams, ...home } = createFullHome();
  home.api.refuseWrites();
  await renderApp(home);
  const defects = new Set();

  for (const params of routeParams[name] ?? [undefined]) {
    await operateAllControls(name, params, () =>
      listDefects().forEach((defect) => defects.add(defect)),
    );
  }

  expect([...defects]).toEqual([]);
});

test('every control of sign-in has a role and a label', async () => {
  await renderApp({ isSignedIn: false });
  const defects = listDefects();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'homeowner@example.com');
  await pressButtons('Send code');
  await screen.findByLabelText('6-digit code');

  expect([...defects, ...listDefects()]).toEqual([]);
});
