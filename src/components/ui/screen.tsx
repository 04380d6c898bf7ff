import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTint, spacing, useIsLargeText, useTheme } from '@/design-system';

import { FooterFade } from './footer-fade';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

// Space kept below a focused input, so that its error message is visible too.
const FOCUSED_INPUT_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. With large text, it scrolls with the content. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when a child list scrolls by itself. Without a footer, it needs `useListContentStyle`. */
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
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const isFooterInline = useIsLargeText() && isScrollable;
  const isFooterPinned = Boolean(footer) && !isFooterInline;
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
        colors={[getTint('primary'), getTint('primary', 0)]}
        style={styles.gradient}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(isFooterPinned ? footerHeight : 0) + FOCUSED_INPUT_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            contentStyle,
            { paddingBottom: spacing.xl + (isFooterPinned ? 0 : bottomInset) },
          ]}
        >
          {children}
          {isFooterInline && footer ? <View style={styles.inlineFooter}>{footer}</View> : null}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {isFooterPinned ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
        >
          <FooterFade color={colors.background} />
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
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 200, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
  inlineFooter: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
