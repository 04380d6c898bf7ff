import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui';
import { radius, useTheme } from '@/design-system';
import type { AlertResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';

import { RULES, SEVERITIES } from './alert-appearance';

const DOT_SIZE = 9;

interface AlertRowProps {
  alert: AlertResponse;
  /** Follows the severity in the subtitle. */
  detail: string;
}

export function AlertRow({ alert, detail }: AlertRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const severity = SEVERITIES[alert.severity];
  const isOpen = alert.status === 'open';
  const isUnread = isOpen && !alert.isRead;
  const subtitle = joinDetails(severity.label, detail);

  return (
    <ListRow
      icon={RULES[alert.rule].icon}
      tone={isOpen ? severity.tone : 'textMuted'}
      title={alert.title}
      titleLineCount={3}
      subtitle={subtitle}
      accessibilityLabel={`${alert.title}, ${subtitle}${isUnread ? ', unread' : ''}`}
      trailing={isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginHorizontal: 5, borderRadius: radius.full },
});
