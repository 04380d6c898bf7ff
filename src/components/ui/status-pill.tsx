import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, getTint, radius, type Tone, useTheme } from '@/design-system';

import { Text } from './text';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(tone) }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="micro" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tile,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
});
