import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Halo, Icon, type IconName, Text, useAnnouncement } from '@/components/ui';
import { spacing, type Tone, useTheme } from '@/design-system';

interface ChangeStatusHeaderProps {
  tone: Tone;
  /** Without it, a spinner is shown. */
  icon?: IconName;
  title: string;
  message: string;
}

export function ChangeStatusHeader({
  tone,
  icon,
  title,
  message,
}: ChangeStatusHeaderProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.header}>
      <Halo size={96} tone={tone}>
        {icon ? (
          <Icon name={icon} size={28} color={tone} />
        ) : (
          <ActivityIndicator aria-label="Applying the change" color={colors[tone]} />
        )}
      </Halo>
      <View accessible role="alert" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  text: { gap: spacing.xs },
});
