import { getHeaderTitle, Header, type HeaderOptions } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/design-system';

const SIDE_WIDTH = spacing.xl + sizes.touchTarget;

interface AppHeaderProps {
  routeName: string;
  options: Pick<HeaderOptions, 'headerTitle' | 'headerTitleAlign'> & {
    title?: string;
    headerLeft?: (props: { canGoBack?: boolean }) => ReactNode;
    headerRight?: (props: { canGoBack: boolean }) => ReactNode;
  };
  onBack?: () => void;
}

/** The header of the stack and the tabs. A left-aligned title is a large one. */
export function AppHeader({ routeName, options, onBack }: AppHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { headerTitle, headerTitleAlign = 'center', headerLeft, headerRight } = options;
  const isLarge = headerTitleAlign === 'left';

  function renderTitle({ children }: { children: string }): ReactElement {
    return (
      <Text
        role="heading"
        variant={isLarge ? 'title' : 'subheading'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {children}
      </Text>
    );
  }

  return (
    <Header
      title={getHeaderTitle(options, routeName)}
      headerTitle={typeof headerTitle === 'function' ? headerTitle : renderTitle}
      headerTitleAlign={headerTitleAlign}
      headerLeft={
        headerLeft ??
        (onBack && (() => <IconButton icon="chevron-left" label="Back" onPress={onBack} />))
      }
      headerRight={headerRight}
      headerTransparent
      headerStyle={{ height: insets.top + sizes.bar }}
      headerTitleContainerStyle={isLarge ? styles.largeTitle : styles.title}
      headerLeftContainerStyle={!isLarge && styles.left}
      headerRightContainerStyle={styles.right}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, marginHorizontal: spacing.sm },
  largeTitle: { flexShrink: 1, maxWidth: '100%', marginHorizontal: spacing.xl },
  left: { minWidth: SIDE_WIDTH, paddingLeft: spacing.xl },
  right: { minWidth: SIDE_WIDTH, paddingRight: spacing.xl },
});
