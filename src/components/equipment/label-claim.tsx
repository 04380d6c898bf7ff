import { type ReactElement, useState } from 'react';

import { LabelCapture } from '@/components/label/label-capture';
import { LabelConfirmation } from '@/components/label/label-confirmation';
import type { Progress } from '@/components/setup/step-progress';
import type { SubmitState } from '@/components/setup/submit-button';
import { DiscardGuard } from '@/components/status/discard-guard';
import { useStepBack } from '@/hooks/setup/use-step-back';
import type { NodeRole } from '@/lib/api/generated/models';
import { EMPTY_LABEL_DRAFT, type LabelValues } from '@/lib/schemas/label-schema';

interface LabelClaimProps {
  role: NodeRole;
  /** The scan's position in a longer flow. The confirmation is the next step. */
  progress?: Progress;
  claim: SubmitState & { reset: () => void };
  onConfirm: (label: LabelValues) => void;
}

/** The two pages that read a label and confirm it. */
export function LabelClaim({ role, progress, claim, onConfirm }: LabelClaimProps): ReactElement {
  const [draft, setDraft] = useState(EMPTY_LABEL_DRAFT);
  const [isCaptured, setIsCaptured] = useState(false);
  const labelProps = { role, draft, onDraftChange: setDraft };

  function returnToCapture(): void {
    if (claim.isPending) return;
    claim.reset();
    setIsCaptured(false);
  }

  useStepBack(isCaptured ? returnToCapture : undefined);

  if (isCaptured) {
    return (
      <LabelConfirmation
        {...labelProps}
        progress={progress && { ...progress, step: progress.step + 1 }}
        claimState={claim}
        onConfirm={onConfirm}
        onReject={returnToCapture}
      />
    );
  }
  return (
    <>
      <LabelCapture {...labelProps} progress={progress} onComplete={() => setIsCaptured(true)} />
      <DiscardGuard isDirty={draft.isTyped && draft.mac + draft.serial !== ''} />
    </>
  );
}
