import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { AlertActions, SecondaryAlertLink } from '@/components/alerts/alert-actions';
import { SEVERITIES } from '@/components/alerts/alert-appearance';
import { AlertHeader } from '@/components/alerts/alert-header';
import { DeviceActions } from '@/components/alerts/device-actions';
import { EvidenceChart } from '@/components/alerts/evidence-chart';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, NumberedSteps, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useAlert, useInvalidateAlerts } from '@/hooks/alerts/use-alerts';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useManagement } from '@/hooks/use-management';
import { useMarkAlertRead } from '@/lib/api/generated/endpoints/alerts';
import type { AlertDetail } from '@/lib/api/generated/models';

export function AlertDetailScreen({ route }: StaticScreenProps<{ alertId: string }>): ReactElement {
  const { alertId } = route.params;
  const query = useAlert(alertId);
  const refreshLocation = useRefreshLocation();
  const alert = query.data;

  if (query.error?.code === 'alert_not_found') {
    return <MissingAlert />;
  }
  // The location's own banner would only repeat this alert.
  const isOutage = alert?.rule === 'gateway_offline' && alert.status === 'open';
  const StatusBanner = isOutage ? PhoneConnectionBanner : ConnectionBanner;

  return (
    <Screen
      key={alertId}
      testID="alert-detail"
      footer={alert && <AlertActions alert={alert} />}
      onRefresh={refreshLocation}
    >
      <StatusBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCard height={120} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(data) => <AlertContent alert={data} />}
      </QueryContent>
    </Screen>
  );
}

function AlertContent({ alert }: { alert: AlertDetail }): ReactElement {
  useReadReceipt(alert);
  const isDeviceAlert = alert.rule === 'new_device' || alert.rule === 'address_change';

  return (
    <>
      <AlertHeader alert={alert} />
      {alert.evidence && (
        <EvidenceChart evidence={alert.evidence} tone={SEVERITIES[alert.severity].tone} />
      )}
      {isDeviceAlert && <DeviceActions alert={alert} />}
      {alert.resolution !== 'cleared' && (
        <NumberedSteps
          title={alert.status === 'open' ? 'How to fix it' : 'Suggested steps'}
          steps={alert.steps}
        />
      )}
      <SecondaryAlertLink alert={alert} />
    </>
  );
}

/** Marks the alert read while it is on screen. After a failure it simply stays unread. */
function useReadReceipt({ id: alertId, locationId, isRead }: AlertDetail): void {
  const isFocused = useIsFocused();
  const { isEnabled: isOnline } = useManagement({ requiresGateway: false });
  const invalidateAlerts = useInvalidateAlerts();
  const { mutate } = useMarkAlertRead({ mutation: { onSuccess: invalidateAlerts } });

  useEffect(() => {
    if (!isRead && isFocused && isOnline) {
      mutate({ locationId, alertId });
    }
  }, [alertId, locationId, isRead, isFocused, isOnline, mutate]);
}

function MissingAlert(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen isCentered>
      <EmptyState
        icon="bell-off-outline"
        tone="textMuted"
        title="This alert is no longer available"
        message="Resolved alerts are kept for a year."
        action={{
          label: 'See notifications',
          onPress: () => navigation.navigate('Notifications', undefined, { pop: true }),
        }}
      />
    </Screen>
  );
}
