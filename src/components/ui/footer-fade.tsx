import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, withAlpha } from '@/design-system';

/** Fades out the content that scrolls under its parent, a pinned footer on a `color` background. */
export function FooterFade({ color }: { color: string }): ReactElement {
  return <LinearGradient colors={[withAlpha(color, 0), color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
