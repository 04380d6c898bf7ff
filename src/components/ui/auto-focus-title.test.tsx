import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AutoFocusTitle } from './auto-focus-title';

test('takes the focus of the screen reader once for each title', () => {
  render(<AutoFocusTitle>Scan the label</AutoFocusTitle>);

  screen.rerender(<AutoFocusTitle>Scan the label</AutoFocusTitle>);
  screen.rerender(<AutoFocusTitle>Connect the cable</AutoFocusTitle>);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(2);
});
