import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './banner';
import { ErrorState } from './empty-state';
import { InlineError } from './inline-error';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

test.each([
  ['Enter a name.', <InlineError key="inline" message="Enter a name." />],
  ['You’re offline.', <Banner key="banner" tone="warning" message="You’re offline." />],
  ['We couldn’t load this. Try again.', <ErrorState key="state" message="Try again." />],
])('announces “%s” when it appears', (expected, element) => {
  render(element);

  expect(announceSpy.mock.calls).toEqual([[expected, { queue: true }]]);
});

test('a screen that is not focused announces nothing', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <InlineError message="Enter a name." />
    </NavigationContext>,
  );

  expect(announceSpy).not.toHaveBeenCalled();
});
