import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface InlineErrorProps {
  message: string | null | undefined;
  tone?: 'danger' | 'warning';
}

export function InlineError({ message, tone = 'danger' }: InlineErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xxs },
  message: { flex: 1 },
});
