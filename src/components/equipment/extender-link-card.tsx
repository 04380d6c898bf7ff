import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkIndicator } from '@/components/devices/link-indicator';
import { Button, Card, CardHeader, Text } from '@/components/ui';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { NodeResponse } from '@/lib/api/generated/models';
import { formatDbm, joinDetails } from '@/lib/text/format-quantity';
import { formatMoment } from '@/lib/text/format-time';
import { describeNodeLink } from '@/lib/text/node-text';

import { getPlacementAdvice } from './placement-advice';

interface ExtenderLinkCardProps {
  node: NodeResponse;
  parentName: string;
}

export function ExtenderLinkCard({ node, parentName }: ExtenderLinkCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { now, zone } = useLocationClock();
  const { isEnabled } = useManagement();
  const isLocationOffline = useCurrentLocation()?.status === 'offline';
  const isWeak = node.online && node.linkQuality === 'weak';

  // Behind an unreachable gateway, the extender itself may be fine.
  if (isLocationOffline) return null;

  return (
    <Card>
      {node.online ? (
        <CardHeader
          title={describeNodeLink(node)}
          subtitle={joinDetails(
            `To ${parentName}`,
            node.signalDbm !== null && formatDbm(node.signalDbm),
          )}
          trailing={
            isEnabled && <LinkIndicator isWired={node.isWired} quality={node.linkQuality} />
          }
        />
      ) : (
        <CardHeader
          title={
            node.offlineSince
              ? `Offline since ${formatMoment(node.offlineSince, now, zone)}`
              : 'Waiting for it to join'
          }
        />
      )}
      <Text variant="caption" color={isWeak ? 'warning' : 'textMuted'}>
        {node.online
          ? getPlacementAdvice(node, parentName)
          : 'Check that it’s plugged in and within reach of your gateway. It connects by itself.'}
      </Text>
      {!(node.online && node.isWired) && (
        <Button
          label="Find the best spot"
          icon="signal"
          variant={isWeak ? 'primary' : 'secondary'}
          isDisabled={!isEnabled}
          onPress={() => navigation.navigate('ExtenderPlacement', { nodeId: node.id })}
        />
      )}
    </Card>
  );
}
