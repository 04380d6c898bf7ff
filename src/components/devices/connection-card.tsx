import type { ReactElement } from 'react';

import { Card, CardHeader, Icon, StatusPill, Text } from '@/components/ui';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse, SignalPoint } from '@/lib/api/generated/models';
import { describeSignal } from '@/lib/signal-quality';
import { formatDbm, joinDetails } from '@/lib/text/format-quantity';

import { describeLink } from './device-appearance';
import { LinkIndicator } from './link-indicator';
import { SignalChart } from './signal-chart';

function getTitle({ isWired, signalQuality }: DeviceResponse): string {
  if (isWired) return 'Connected by cable';
  return signalQuality ? describeSignal(signalQuality) : 'Connected to Wi-Fi';
}

interface ConnectionCardProps {
  device: DeviceResponse;
  signal: readonly SignalPoint[];
}

export function ConnectionCard({ device, signal }: ConnectionCardProps): ReactElement {
  const nodeName = useDashboard().data?.nodes.find((node) => node.id === device.nodeId)?.name;
  const isLive = useManagement().isEnabled;
  const sampleCount = signal.filter((point) => point.signalDbm !== null).length;

  return (
    <Card>
      {device.online ? (
        <CardHeader
          title={getTitle(device)}
          subtitle={joinDetails(
            nodeName,
            describeLink(device),
            device.signalDbm !== null && formatDbm(device.signalDbm),
          )}
          trailing={
            isLive ? (
              <LinkIndicator isWired={device.isWired} quality={device.signalQuality} />
            ) : (
              <StatusPill label="Not live" tone="textMuted" />
            )
          }
        />
      ) : (
        <CardHeader
          title="Not connected"
          subtitle="It may be off, asleep or away."
          trailing={<Icon name="wifi-off" color="textMuted" />}
        />
      )}
      {device.online && device.signalQuality === 'weak' && (
        <Text variant="caption" color="warning">
          It may feel slow here. Move it closer to your gateway or an extender.
        </Text>
      )}
      {sampleCount > 1 && (
        <SignalChart
          signal={signal}
          tone={device.signalQuality === 'weak' ? 'warning' : 'primary'}
        />
      )}
    </Card>
  );
}
