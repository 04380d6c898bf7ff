import { getCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';

import { useSetupDraft } from '@/hooks/setup/use-setup-draft';
import { useStartSetup } from '@/hooks/setup/use-start-setup';
import { SetupStep } from '@/lib/setup-steps';

import { NameStep } from './name-step';
import { SetupControls } from './setup-controls';
import { TimeZoneStep } from './time-zone-step';

/** Step 1 before the location exists. The time zone is the phone's, or else the user's choice. */
export function NewLocationStep({
  onCreated,
}: {
  onCreated: (locationId: string) => void;
}): ReactElement {
  const { draft, updateDraft } = useSetupDraft(undefined);
  const startSetup = useStartSetup();
  // The submitted name, while the user is choosing a time zone.
  const [pendingName, setPendingName] = useState<string | null>(null);

  function showTimeZones(name: string): void {
    startSetup.reset();
    setPendingName(name);
  }

  function createLocation(name: string, timeZone: string): void {
    startSetup.mutate(
      { name, timeZone },
      {
        onSuccess({ id }) {
          updateDraft({ name: undefined });
          onCreated(id);
        },
        onError(error) {
          if (error.body?.fields?.timeZone) showTimeZones(name);
        },
      },
    );
  }

  function submitName(name: string): void {
    const { timeZone } = getCalendars()[0];
    if (timeZone) createLocation(name, timeZone);
    else showTimeZones(name);
  }

  return (
    <>
      {pendingName === null ? (
        <NameStep
          initialName={draft.name ?? ''}
          submitState={startSetup}
          onChange={(name) => updateDraft({ name })}
          onSubmit={submitName}
        />
      ) : (
        <TimeZoneStep
          savingName={startSetup.isPending ? startSetup.variables.timeZone : undefined}
          error={startSetup.error}
          onSelect={(timeZone) => createLocation(pendingName, timeZone)}
        />
      )}
      <SetupControls step={SetupStep.name} />
    </>
  );
}
