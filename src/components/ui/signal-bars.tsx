import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, withAlpha } from '@/design-system';

const BAR_HEIGHTS = [5, 9, 13, 17];

interface SignalBarsProps {
  /** The number of filled bars, from 0 to 4. */
  level: number;
  /** The accessibility label. Omit it when adjacent text states the signal quality. */
  label?: string;
  scale?: number;
}

export function SignalBars({ level, label, scale = 1 }: SignalBarsProps): ReactElement {
  const { colors } = useTheme();
  const filledColor = level <= 1 ? colors.warning : colors.primary;
  const emptyColor = withAlpha(colors.textMuted, 0.25);
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.bars, { gap: spacing.xxs * scale }]}
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={{
            width: 4 * scale,
            height: height * scale,
            borderRadius: 2 * scale,
            backgroundColor: index < level ? filledColor : emptyColor,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'row', alignItems: 'flex-end' } });
