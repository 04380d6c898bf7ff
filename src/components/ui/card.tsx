import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone, useIsLargeText, useTheme } from '@/design-system';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface CardProps {
  children: ReactNode;
  /** The color of the border. */
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors[tone ?? 'border'] },
    style,
  ];

  if (onPress) {
    return (
      <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </PressableScale>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <View style={[styles.headerText, isLargeText && styles.wideHeaderText]}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  headerText: { flex: 1 },
  // Wraps a wide `trailing` onto its own line.
  wideHeaderText: { minWidth: '70%' },
});
