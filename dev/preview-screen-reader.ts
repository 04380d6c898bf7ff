import { AccessibilityInfo } from 'react-native';

/** Adds the screen reader functions that react-native-web lacks. They do nothing in a browser. */
export function stubScreenReader(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions ??= () => undefined;
  AccessibilityInfo.sendAccessibilityEvent ??= () => undefined;
}
