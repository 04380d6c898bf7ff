import { type ReactElement, useState } from 'react';

import { LabelCapture } from '@/components/label/label-capture';
import { LabelConfirmation } from '@/components/label/label-confirmation';
import { type SetupChange, useSaveSetup } from '@/hooks/setup/use-save-setup';
import { useSetupDraft } from '@/hooks/setup/use-setup-draft';
import { useManagement } from '@/hooks/use-management';
import type { SetupResponse } from '@/lib/api/generated/models';
import { EMPTY_LABEL_DRAFT, type LabelDraft } from '@/lib/schemas/label-schema';
import { toLayoutValues } from '@/lib/schemas/layout-schema';
import type { WifiCredentials } from '@/lib/schemas/wifi-schema';
import { getAvailableStep, getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { CoaxStep } from './coax-step';
import { LayoutStep } from './layout-step';
import { LightHelp, type ProblemLight } from './light-help';
import { LightStep } from './light-step';
import { LostClaimBanner } from './lost-claim-banner';
import { NameStep } from './name-step';
import { PowerStep } from './power-step';
import { SetupControls } from './setup-controls';
import { WifiPending } from './wifi-pending';
import { WifiStep } from './wifi-step';

interface SetupWizardProps {
  locationId: string;
  setup: SetupResponse;
}

/** Shows one step at a time. The server keeps the furthest step; going back changes only the view. */
export function SetupWizard({ locationId, setup }: SetupWizardProps): ReactElement {
  const { draft, updateDraft } = useSetupDraft(locationId);
  const save = useSaveSetup(locationId);
  const backgroundSave = useSaveSetup(locationId);
  const { isEnabled } = useManagement({ requiresGateway: false });
  const { gateway, wifiChange } = setup;
  const label = draft.label ?? {
    ...EMPTY_LABEL_DRAFT,
    ...(gateway && { mac: gateway.mac, serial: gateway.serial }),
  };

  const [selectedStep, setSelectedStep] = useState(() => getAvailableStep(setup.step, label));
  const [problemLight, setProblemLight] = useState<ProblemLight | null>(null);
  const [password, setPassword] = useState('');

  // The steps after the confirmation need a claim, which can expire while the wizard is open.
  const step = !gateway && selectedStep > SetupStep.confirm ? SetupStep.scan : selectedStep;
  // Only a step after the claim saves a layout.
  const hasLostClaim = !gateway && setup.layout !== null;
  const isConnected = gateway?.isConnected ?? false;
  const startingWifi = wifiChange && wifiChange.status !== 'failed' ? wifiChange : null;

  function showStep(nextStep: number): void {
    save.reset();
    setProblemLight(null);
    setSelectedStep(nextStep);
  }

  function showPreviousPage(): void {
    showStep(problemLight ? step : getAvailableStep(step - 1, label));
  }

  function completeStep(change: SetupChange): void {
    save.mutate(change, { onSuccess: () => showStep(step + 1) });
  }

  function completeScan(): void {
    // The label is in the draft and the claim saves a later step, so a failure here loses nothing.
    if (isEnabled && setup.step < SetupStep.confirm)
      backgroundSave.mutate({ step: SetupStep.confirm });
    showStep(SetupStep.confirm);
  }

  function storeLabel(newLabel: LabelDraft): void {
    updateDraft({ label: newLabel });
  }

  function storeCredentials(credentials: WifiCredentials): void {
    updateDraft({ ssid: credentials.ssid });
    setPassword(credentials.password);
  }

  function renderStep(): ReactElement {
    if (startingWifi) return <WifiPending ssid={startingWifi.ssid} password={password} />;
    if (problemLight) {
      return (
        <LightHelp
          light={problemLight}
          label={gateway ?? label}
          onRetry={() => showStep(SetupStep.power)}
          onRecheck={() => showStep(SetupStep.light)}
        />
      );
    }
    const labelProps = {
      role: 'gateway',
      progress: getSetupProgress(step),
      draft: label,
      onDraftChange: storeLabel,
    } as const;
    switch (step) {
      case SetupStep.name:
        return (
          <NameStep
            initialName={draft.name ?? setup.name}
            submitState={save}
            onChange={(name) => updateDraft({ name })}
            onSubmit={(name) => completeStep({ name })}
          />
        );
      case SetupStep.scan:
        return (
          <LabelCapture
            {...labelProps}
            notice={hasLostClaim && <LostClaimBanner />}
            onComplete={completeScan}
          />
        );
      case SetupStep.confirm:
        return (
          <LabelConfirmation
            {...labelProps}
            claimState={save}
            onConfirm={(claim) => completeStep({ claim })}
            onReject={() => showStep(SetupStep.scan)}
          />
        );
      case SetupStep.layout:
        return (
          <LayoutStep
            initialValues={draft.layout ?? toLayoutValues(setup.layout)}
            submitState={save}
            onChange={(layout) => updateDraft({ layout })}
            onSubmit={(layout) => completeStep({ layout })}
          />
        );
      case SetupStep.coax:
        return (
          <CoaxStep
            wasCompleted={setup.step > SetupStep.coax}
            submitState={save}
            onSubmit={() => completeStep({ step: SetupStep.power })}
          />
        );
      case SetupStep.power:
        return (
          <PowerStep
            isConnected={isConnected}
            submitState={save}
            onSubmit={() => completeStep({ step: SetupStep.light })}
          />
        );
      case SetupStep.light:
        return (
          <LightStep
            submitState={save}
            onSuccess={() => completeStep({ step: SetupStep.wifi })}
            onProblem={setProblemLight}
          />
        );
      default:
        return (
          <WifiStep
            initialValues={{ ssid: draft.ssid ?? wifiChange?.ssid ?? '', password }}
            isConnected={isConnected}
            failure={save.isPending ? null : wifiChange?.failure}
            submitState={save}
            onChange={storeCredentials}
            onSubmit={(wifi) => save.mutate({ wifi })}
            onTroubleshoot={() => showStep(SetupStep.light)}
          />
        );
    }
  }

  const hasPreviousPage = step > SetupStep.name && !startingWifi;
  return (
    <>
      {renderStep()}
      <SetupControls
        step={step}
        location={{ id: locationId, name: setup.name }}
        hasUnsavedPassword={password !== '' && !startingWifi}
        onBack={hasPreviousPage ? showPreviousPage : undefined}
      />
    </>
  );
}
