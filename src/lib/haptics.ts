import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, the iOS-style calls run the vibrator even if the user has turned touch feedback off. */
function playTouchFeedback(androidType: Haptics.AndroidHaptics, playOnIos: () => unknown): void {
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(androidType);
  else playOnIos();
}

export const haptics = {
  select: (): void => playTouchFeedback(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  impact: (): void => playTouchFeedback(Haptics.AndroidHaptics.Virtual_Key, Haptics.impactAsync),
  // Android has touch feedback for these two only from version 11.
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
