import type { ReactElement } from 'react';

import { CATEGORY_LABELS, RULES } from '@/components/alerts/alert-appearance';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, ListGroup, ListRow, Screen, SkeletonList, Text } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useAlertCoverage, useInvalidateAlerts } from '@/hooks/alerts/use-alerts';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useCheckSecurity } from '@/lib/api/generated/endpoints/alerts';
import { AlertCategory, type AlertCoverage, AlertRule } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { formatCount } from '@/lib/text/format-quantity';
import { formatTimeAgo } from '@/lib/text/format-time';

export function AlertCoverageScreen(): ReactElement {
  const query = useAlertCoverage();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen
      testID="alert-coverage"
      footer={query.data && <SecurityCheck coverage={query.data} />}
      onRefresh={refreshLocation}
    >
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={8} />}>
        {(coverage) =>
          Object.values(AlertCategory).map((category) => (
            <RuleGroup key={category} category={category} coverage={coverage} />
          ))
        }
      </QueryContent>
    </Screen>
  );
}

interface RuleGroupProps {
  category: AlertCategory;
  coverage: AlertCoverage;
}

function RuleGroup({ category, coverage }: RuleGroupProps): ReactElement {
  const rules = Object.values(AlertRule).filter((rule) => RULES[rule].category === category);
  return (
    <ListGroup title={CATEGORY_LABELS[category]}>
      {rules.map((rule) => {
        const isSupported = !coverage.unsupportedRules.includes(rule);
        return (
          <ListRow
            key={rule}
            icon={RULES[rule].icon}
            tone={isSupported ? 'primary' : 'textMuted'}
            title={RULES[rule].label}
            subtitle={isSupported ? RULES[rule].description : 'Your gateway can’t check this'}
          />
        );
      })}
    </ListGroup>
  );
}

function SecurityCheck({ coverage }: { coverage: AlertCoverage }): ReactElement {
  const locationId = useLocationId();
  const now = useNow();
  const { isEnabled } = useManagement();
  const invalidateAlerts = useInvalidateAlerts();
  const mutation = useCheckSecurity({
    mutation: {
      async onSuccess({ problemCount }) {
        await invalidateAlerts();
        if (problemCount === 0) notify.success('No problems in your security settings');
        else notify.info(`Found ${formatCount(problemCount, 'problem')}. See Notifications.`);
      },
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });

  return (
    <>
      {coverage.securityCheckedAt && (
        <Text variant="caption" color="textMuted" align="center">
          Security settings checked {formatTimeAgo(coverage.securityCheckedAt, now)}
        </Text>
      )}
      <Button
        label="Check security now"
        icon="shield-search"
        variant="secondary"
        isLoading={mutation.isPending}
        isDisabled={!isEnabled}
        onPress={() => mutation.mutate({ locationId })}
      />
    </>
  );
}
