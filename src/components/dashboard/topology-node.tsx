import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { getTint, radius, spacing, type Tone, useTheme, withAlpha } from '@/design-system';
import type { Position } from '@/lib/topology/mini-topology-layout';

interface TopologyNodeProps {
  position: Position;
  icon: IconName;
  tone: Tone;
  label?: { name: string; suffix?: string; width: number; isStacked?: boolean };
}

export function TopologyNode({ position, icon, tone, label }: TopologyNodeProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = position;
  const ringWidth = Math.round(position.radius / 4);
  const glowAlpha = tone === 'textMuted' ? 0 : 0.28;

  return (
    <>
      <View
        style={[
          styles.circle,
          {
            left: x - position.radius,
            top: y - position.radius,
            width: 2 * position.radius,
            height: 2 * position.radius,
            backgroundColor: colors.surface,
            borderColor: colors[tone],
            boxShadow: `0 0 0 ${ringWidth}px ${getTint(tone)}, 0 0 ${position.radius}px ${getTint(tone, glowAlpha)}`,
          },
        ]}
      >
        <Icon name={icon} size={Math.max(14, position.radius)} color={tone} />
      </View>
      {label && (
        <View
          style={[
            styles.label,
            {
              left: x - label.width / 2,
              top: y + position.radius + ringWidth + spacing.xs,
              width: label.width,
            },
          ]}
        >
          <View
            style={[
              styles.labelText,
              label.isStacked && styles.stacked,
              { backgroundColor: withAlpha(colors.surface, 0.7) },
            ]}
          >
            <Text
              variant="micro"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {label.name}
            </Text>
            {label.suffix ? (
              <Text
                variant="micro"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
                style={styles.suffix}
              >
                {label.isStacked ? label.suffix : `· ${label.suffix}`}
              </Text>
            ) : null}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
  },
  label: { position: 'absolute', alignItems: 'center' },
  labelText: { maxWidth: '100%', flexDirection: 'row', gap: 3, borderRadius: radius.full },
  stacked: { flexDirection: 'column', alignItems: 'center', gap: 0 },
  name: { flexShrink: 1, maxWidth: '100%' },
  suffix: { flexShrink: 0 },
});
