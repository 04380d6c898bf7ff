import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  ButtonRow,
  Card,
  CardHeader,
  ConfirmSheet,
  IconTile,
  Text,
} from '@/components/ui';
import type { MergePair } from '@/hooks/devices/use-device-merges';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDismissMergeSuggestion, useMergeDevices } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { notify } from '@/lib/notify';
import { formatTimeAgo } from '@/lib/text/format-time';

function describeMerge({ name, profileName, paused }: DeviceResponse): string {
  const keptSettings = `its name${profileName ? `, its ${profileName} profile` : ''}${paused ? ', its pause' : ''} and its history`;
  return `${name} keeps ${keptSettings} at this address. This can’t be undone.`;
}

export function MergeCard({ device, previousDevice }: MergePair): ReactElement {
  const queryClient = useQueryClient();
  const now = useNow();
  const { isEnabled } = useManagement();
  const pausesThisPhone = useThisPhoneId() === device.id && previousDevice.pauseState.isPaused;
  const [isConfirming, setIsConfirming] = useState(false);

  // The mutations stay pending until the refetch has removed this card.
  function finishWith(message: string): Promise<void> {
    setIsConfirming(false);
    notify.success(message);
    return invalidateTopics(queryClient, device.locationId, ['devices', 'profiles']);
  }
  const merge = useMergeDevices({
    mutation: { onSuccess: ({ name }) => finishWith(`Merged as ${name}`) },
  });
  const dismissal = useDismissMergeSuggestion({
    mutation: {
      onSuccess: () => finishWith('Kept as two devices'),
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });
  const variables = {
    locationId: device.locationId,
    data: { deviceId: device.id, previousDeviceId: previousDevice.id },
  };

  function openSheet(): void {
    merge.reset();
    setIsConfirming(true);
  }

  return (
    <Card>
      <CardHeader
        title={`Is this ${previousDevice.name}?`}
        subtitle={`Now at ${device.mac}`}
        trailing={<IconTile icon="call-merge" tone="warning" />}
      />
      <Text color="textMuted">
        {device.name} joined {formatTimeAgo(device.firstSeen, now)} and gives your network the same
        name as {previousDevice.name}, last seen {formatTimeAgo(previousDevice.lastSeen, now)}.
      </Text>
      <ButtonRow>
        <Button
          label="Merge"
          size="small"
          isLoading={merge.isPending && !isConfirming}
          isDisabled={!isEnabled || dismissal.isPending}
          onPress={openSheet}
        />
        <Button
          label="Keep separate"
          size="small"
          variant="secondary"
          isLoading={dismissal.isPending}
          isDisabled={!isEnabled || merge.isPending}
          onPress={() => dismissal.mutate(variables)}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirming}
        icon="call-merge"
        tone="info"
        title="Merge into one device?"
        message={describeMerge(previousDevice)}
        confirmLabel="Merge devices"
        isLoading={merge.isPending}
        isDisabled={!isEnabled}
        error={merge.error && getErrorMessage(merge.error)}
        onConfirm={() => merge.mutate(variables)}
        onClose={() => setIsConfirming(false)}
      >
        {pausesThisPhone && (
          <Banner
            tone="warning"
            icon="cellphone-off"
            message={`${previousDevice.name} is paused, so merging pauses the phone you’re holding. You’ll need mobile data or another phone to resume it.`}
          />
        )}
      </ConfirmSheet>
    </Card>
  );
}
