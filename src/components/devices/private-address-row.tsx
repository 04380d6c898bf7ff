import { type ReactElement, useState } from 'react';

import { Button, ListRow, NumberedSteps, Sheet, Text } from '@/components/ui';

const STEPS = [
  'On that device, open Wi-Fi settings and select your network.',
  'On an Apple device, set Private Wi-Fi Address to Fixed or Off. On Android, set Privacy to Use device MAC.',
  'If it then shows up as a new device, merge the two when Trellis asks.',
];

export function PrivateAddressRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="incognito"
        tone="info"
        title="Private address"
        subtitle="This MAC address can change"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="About private addresses"
        onClose={closeSheet}
        footer={<Button label="Got it" variant="secondary" onPress={closeSheet} />}
      >
        <Text color="textMuted">
          To avoid being tracked, this device makes up its own MAC address and may change it. When
          it does, it looks like a new device, and its profile and pauses don’t apply until you
          merge the two.
        </Text>
        <Text color="textMuted">
          To close that gap, have new devices paused until you approve them, in Location settings.
        </Text>
        <NumberedSteps title="To keep one address" steps={STEPS} />
      </Sheet>
    </>
  );
}
