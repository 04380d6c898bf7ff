import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Speaks `message` after the current speech. VoiceOver would otherwise read only the last of several. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Speaks `message` at once. From iOS 17, the focus change of a closing sheet does not cut it off. */
export function announceUrgentMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
}

/** Moves the screen reader's focus to `element`, which must be `accessible`. */
export function focusElement(element: HostInstance | null): void {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
