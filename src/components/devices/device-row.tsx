import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, ListRow, StatusPill, type SwipeAction, SwipeRow } from '@/components/ui';
import { useTheme } from '@/design-system';
import { describeSignal } from '@/lib/signal-quality';

import { DEVICE_STATUSES } from './device-appearance';
import { getDeviceIcon } from './device-icon';
import type { DeviceSummary } from './device-summary';
import { LinkIndicator } from './link-indicator';
import type { DeviceAction } from './use-device-actions';

interface DeviceRowProps extends DeviceSummary {
  isManageable: boolean;
  isPending: boolean;
  onAction: (deviceId: string, action: DeviceAction) => void;
}

export const DeviceRow = memo(function DeviceRow(props: DeviceRowProps): ReactElement {
  const { deviceId, name, type, details, status, signalQuality, onAction } = props;
  const { label: statusLabel, tone } = DEVICE_STATUSES[status];
  const signalText = status === 'online' && signalQuality && describeSignal(signalQuality);
  const actions = props.isManageable && !props.isPending ? buildSwipeActions(props) : [];

  return (
    <SwipeRow itemId={deviceId} actions={actions}>
      {(isRevealed) => (
        <ListRow
          icon={getDeviceIcon({ type, name })}
          tone={tone}
          title={name}
          subtitle={details}
          trailing={<RowStatus {...props} />}
          onPress={() => {
            if (!isRevealed) onAction(deviceId, 'open');
          }}
          accessibilityLabel={[name, statusLabel, details, signalText].filter(Boolean).join(', ')}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        />
      )}
    </SwipeRow>
  );
});

function buildSwipeActions({
  deviceId,
  pauseActionLabel,
  pauseActionIcon,
  onAction,
}: DeviceRowProps): SwipeAction[] {
  return [
    {
      label: 'Profile',
      icon: 'account-outline',
      tone: 'text',
      onPress: () => onAction(deviceId, 'chooseProfile'),
    },
    {
      label: pauseActionLabel,
      icon: pauseActionIcon,
      tone: pauseActionIcon === 'pause' ? 'info' : 'primary',
      onPress: () => onAction(deviceId, 'togglePause'),
    },
  ];
}

function RowStatus({ isPending, status, isWired, signalQuality }: DeviceRowProps): ReactElement {
  const { colors } = useTheme();
  if (isPending) return <ActivityIndicator color={colors.primary} />;
  if (status === 'online') return <LinkIndicator isWired={isWired} quality={signalQuality} />;
  // The subtitle states the pause, and a pill would make it wrap.
  if (status === 'paused') return <Icon name="pause-circle" color="info" />;
  return <StatusPill {...DEVICE_STATUSES[status]} />;
}
