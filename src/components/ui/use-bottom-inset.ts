import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

/** Returns the height of the home indicator's area, or 0 where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns the `contentContainerStyle` of a list that scrolls to the screen's bottom edge. */
export function useListContentStyle(): ViewStyle {
  return { paddingBottom: spacing.xl + useBottomInset() };
}
