import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, ConfirmSheet, ListGroup, ListRow, NumberedSteps, Sheet } from '@/components/ui';
import { useNodeCache } from '@/hooks/equipment/use-node-cache';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRemoveExtender } from '@/lib/api/generated/endpoints/nodes';
import type { NodeResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

const RESTART_STEPS = [
  'Unplug the extender from its outlet. Its devices move to the nearest signal.',
  'Wait 10 seconds, then plug it back in.',
  'Give it about 2 minutes. It rejoins your network by itself.',
];

export function ExtenderActions({ node }: { node: NodeResponse }): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  const { removeNode } = useNodeCache();
  const [openSheet, setOpenSheet] = useState<'restart' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removal = useRemoveExtender({
    mutation: {
      onSuccess() {
        if (navigation.isFocused()) navigation.goBack();
        removeNode(node.id);
        notify.success(`${node.name} removed`);
      },
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="power-plug-outline"
          title="How to restart it"
          onPress={() => setOpenSheet('restart')}
        />
        <ListRow
          icon="trash-can-outline"
          title="Remove extender"
          subtitle={node.online ? 'Unplug it first, and wait until it shows as offline' : undefined}
          isDestructive
          isDisabled={!isEnabled || node.online}
          onPress={() => setOpenSheet('remove')}
        />
      </ListGroup>
      <Sheet
        isVisible={openSheet === 'restart'}
        title="Restart this extender"
        footer={<Button label="Got it" variant="secondary" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <NumberedSteps steps={RESTART_STEPS} />
      </Sheet>
      <ConfirmSheet
        isVisible={openSheet === 'remove'}
        tone="danger"
        icon="trash-can-outline"
        title="Remove this extender?"
        message={`“${node.name}” will leave this location, and can then be added here or anywhere else.`}
        confirmLabel="Remove"
        isLoading={removal.isPending}
        isDisabled={!isEnabled}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={() => removal.mutate({ locationId: node.locationId, nodeId: node.id })}
        onClose={closeSheet}
        onHidden={removal.reset}
      />
    </>
  );
}
