import * as Haptics from 'expo-haptics';

export const haptics = {
  select: (): void => void Haptics.selectionAsync(),
  impact: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
