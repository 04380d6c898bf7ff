import type { ReactElement } from 'react';

import { useSetupDraft } from '@/hooks/setup/use-setup-draft';
import { useStartSetup } from '@/hooks/setup/use-start-setup';
import { SetupStep } from '@/lib/setup-steps';

import { NameStep } from './name-step';
import { SetupControls } from './setup-controls';

/** Step 1 before the location exists. */
export function NewLocationStep({
  onCreated,
}: {
  onCreated: (locationId: string) => void;
}): ReactElement {
  const { draft, updateDraft } = useSetupDraft(undefined);
  const startSetup = useStartSetup();

  function createLocation(name: string): void {
    startSetup.mutate(name, {
      onSuccess({ id }) {
        updateDraft({ name: undefined });
        onCreated(id);
      },
    });
  }

  return (
    <>
      <NameStep
        initialName={draft.name ?? ''}
        submitState={startSetup}
        onChange={(name) => updateDraft({ name })}
        onSubmit={createLocation}
      />
      <SetupControls step={SetupStep.name} />
    </>
  );
}
