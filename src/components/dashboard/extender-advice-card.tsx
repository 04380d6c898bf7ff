import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Card, CardHeader, IconTile } from '@/components/ui';
import { useExtenderAdvice } from '@/hooks/equipment/use-extender-advice';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  getGetExtenderAdviceQueryKey,
  useDismissExtenderAdvice,
} from '@/lib/api/generated/endpoints/nodes';
import type { DashboardResponse, ExtenderAdvice } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { describePlacement } from '@/lib/text/describe-layout-advice';
import { formatCount } from '@/lib/text/format-quantity';
import { isAwaitingJoin } from '@/lib/text/node-text';

/** Shown until the advised extenders are installed or an admin dismisses it. */
export function ExtenderAdviceCard({
  dashboard: { location, nodes },
}: {
  dashboard: DashboardResponse;
}): ReactElement | null {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isEnabled } = useManagement();
  const advice = useExtenderAdvice().data;
  const dismissal = useDismissExtenderAdvice({
    mutation: {
      onSuccess() {
        queryClient.setQueryData<ExtenderAdvice>(
          getGetExtenderAdviceQueryKey(location.id),
          (previous) => previous && { ...previous, isDismissed: true },
        );
        notify.info('You can add one any time under More, in Equipment.');
      },
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });

  if (
    !advice?.layoutAdvice ||
    !location.layout ||
    advice.isDismissed ||
    advice.missingCount === 0
  ) {
    return null;
  }
  const extenders = formatCount(advice.layoutAdvice.extenderCount, 'extender');
  const placement = describePlacement(advice.layoutAdvice, location.layout.floors);
  const claimedNode = nodes.find(isAwaitingJoin);

  return (
    <Card>
      <CardHeader
        title="Add your extender"
        subtitle={`We estimate that your home needs ${extenders}. ${placement}`}
        trailing={<IconTile icon="access-point-plus" tone="primary" />}
      />
      <ButtonRow>
        <Button
          label={claimedNode ? 'Finish adding' : 'Add extender'}
          variant="secondary"
          size="small"
          isDisabled={!isEnabled}
          onPress={() =>
            claimedNode
              ? navigation.navigate('ExtenderPlacement', { nodeId: claimedNode.id })
              : navigation.navigate('AddExtender')
          }
        />
        <Button
          label="Dismiss"
          accessibilityLabel="Dismiss extender advice"
          variant="text"
          size="small"
          isLoading={dismissal.isPending}
          isDisabled={!isEnabled}
          onPress={() => dismissal.mutate({ locationId: location.id })}
        />
      </ButtonRow>
    </Card>
  );
}
