import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, StatusPill, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { AlertResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatDayAndTime, formatMoment } from '@/lib/text/format-time';

import { CATEGORY_LABELS, SEVERITIES } from './alert-appearance';

export function AlertHeader({ alert }: { alert: AlertResponse }): ReactElement {
  const location = useCurrentLocation();
  const { now, zone } = useLocationClock();
  const severity = SEVERITIES[alert.severity];

  return (
    <>
      {alert.resolvedAt && (
        <Banner
          tone="primary"
          icon="check-circle-outline"
          title={alert.resolution === 'marked' ? 'Marked resolved' : 'Resolved'}
          message={`${formatDayAndTime(alert.resolvedAt, now, zone)}. ${
            alert.resolution === 'marked'
              ? 'It returns only if the cause goes away and happens again.'
              : 'There’s nothing more to do.'
          }`}
        />
      )}
      <View style={styles.header}>
        <View style={styles.pill}>
          <StatusPill
            label={joinDetails(severity.label, CATEGORY_LABELS[alert.category])}
            tone={alert.resolvedAt ? 'textMuted' : severity.tone}
          />
        </View>
        <Text variant="title">{alert.title}</Text>
        <Text color="textMuted">{alert.summary}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(location?.name, `Started ${formatMoment(alert.startedAt, now, zone)}`)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  pill: { flexDirection: 'row' },
});
