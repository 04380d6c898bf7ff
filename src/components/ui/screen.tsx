import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme, withAlpha } from '@/design-system';

import { useRefreshControl } from './use-refresh-control';

// Space kept below a focused input, so that its error message is visible too.
const FOCUSED_INPUT_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when a child, such as a FlashList, scrolls by itself. */
  isScrollable?: boolean;
  isCentered?: boolean;
  testID?: string;
}

/** The root of every screen. It expects a transparent header, behind which it draws its gradient. */
export function Screen({
  children,
  footer,
  onRefresh,
  isScrollable = true,
  isCentered = false,
  testID,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const tabBarHeight = use(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentStyle = [styles.content, isCentered && styles.centered];

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: Math.max(headerHeight, insets.top) },
      ]}
    >
      <LinearGradient
        colors={[withAlpha(colors.primary, 0.13), withAlpha(colors.primary, 0)]}
        style={styles.gradient}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            contentStyle,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle, !footer && { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 240, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
