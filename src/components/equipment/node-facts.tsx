import { type ReactElement, useState } from 'react';

import { FactRow, ListGroup, TextPromptSheet } from '@/components/ui';
import { useNodeCache } from '@/hooks/equipment/use-node-cache';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRenameNode } from '@/lib/api/generated/endpoints/nodes';
import type { NodeResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { nameSchema } from '@/lib/schemas/name-schema';

export function NodeFacts({ node }: { node: NodeResponse }): ReactElement {
  const { isEnabled } = useManagement();
  const { storeNode } = useNodeCache();
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useRenameNode({
    mutation: {
      onSuccess(renamedNode) {
        storeNode(renamedNode);
        setIsRenaming(false);
        notify.success('Name saved');
      },
    },
  });

  function startRenaming(): void {
    rename.reset();
    setIsRenaming(true);
  }

  return (
    <>
      <ListGroup>
        <FactRow label="Name" value={node.name} isDisabled={!isEnabled} onPress={startRenaming} />
        {node.serial !== null && <FactRow label="Serial number" value={node.serial} />}
        <FactRow label="MAC address" value={node.mac} />
      </ListGroup>
      <TextPromptSheet
        isVisible={isRenaming}
        title={`Rename ${node.role}`}
        label="Name"
        hint="The room it’s in makes a good name."
        initialValue={node.name}
        schema={nameSchema}
        isLoading={rename.isPending}
        isDisabled={!isEnabled}
        error={rename.error && getErrorMessage(rename.error)}
        onSubmit={(name) =>
          rename.mutate({ locationId: node.locationId, nodeId: node.id, data: { name } })
        }
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
