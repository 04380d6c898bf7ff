import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, getTint, radius, sizes, spacing, type Tone, useTheme } from '@/design-system';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  message,
  title,
  icon = 'information-outline',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' || tone === 'warning' ? (title ?? message) : null);
  return (
    // The opaque base keeps the screen's gradient from changing the tint.
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <View
        style={[styles.tint, { backgroundColor: getTint(tone), borderColor: getTint(tone, 0.28) }]}
      />
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="caption"
            color={title ? 'text' : tone}
            style={!title && styles.soleMessage}
          >
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={tone} />
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  tint: { position: 'absolute', inset: 0, borderRadius: radius.control, borderWidth: 1 },
  body: { flex: 1, justifyContent: 'center' },
  text: { gap: spacing.xxs },
  soleMessage: { fontFamily: fonts.medium },
  actionLabel: { flexShrink: 1 },
  action: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingVertical: spacing.md,
    marginBottom: -spacing.md,
  },
});
