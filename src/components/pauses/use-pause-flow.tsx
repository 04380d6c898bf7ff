import { type ReactElement, useState } from 'react';

import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { type PauseChangeRequest, usePauseChange } from '@/hooks/profiles/use-pause-change';
import { isBlockingChange, type PauseChange, type PauseSubject } from '@/lib/pause-actions';

import { PauseOptionsSheet } from './pause-options-sheet';
import { ThisPhoneWarning } from './this-phone-warning';

export interface PauseFlow {
  /** Sends `change`, after a confirmation if it would cut off the phone that runs the app. */
  applyChange: (subject: PauseSubject, change: PauseChange, onApplied?: () => void) => void;
  /** Opens the sheet of timed pauses and allowances. */
  openOptions: (subject: PauseSubject) => void;
  isPending: boolean;
  /** The caller renders these once. */
  sheets: ReactElement;
}

interface GuardedRequest extends PauseChangeRequest {
  onApplied?: () => void;
}

/** Every pause, resume, allowance and approval goes through this, so none skips the warning. */
export function usePauseFlow(): PauseFlow {
  const { mutate, isPending } = usePauseChange();
  const thisPhoneId = useThisPhoneId();
  // The subject and the request outlive their sheet, which shows them while it closes.
  const [openSheet, setOpenSheet] = useState<'options' | 'warning' | null>(null);
  const [optionsSubject, setOptionsSubject] = useState<PauseSubject | null>(null);
  const [guardedRequest, setGuardedRequest] = useState<GuardedRequest | null>(null);

  function sendRequest({ onApplied, ...request }: GuardedRequest): void {
    mutate(request, { onSuccess: onApplied });
  }

  function applyChange(subject: PauseSubject, change: PauseChange, onApplied?: () => void): void {
    const hasThisPhone = thisPhoneId !== null && subject.deviceIds.includes(thisPhoneId);
    if (hasThisPhone && isBlockingChange(change)) {
      setGuardedRequest({ subject, change, onApplied });
      setOpenSheet('warning');
    } else {
      setOpenSheet(null);
      sendRequest({ subject, change, onApplied });
    }
  }

  function openOptions(subject: PauseSubject): void {
    setOptionsSubject(subject);
    setOpenSheet('options');
  }

  const sheets = (
    <>
      {optionsSubject && (
        <PauseOptionsSheet
          subject={optionsSubject}
          isVisible={openSheet === 'options'}
          onSelect={(change) => applyChange(optionsSubject, change)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {guardedRequest && (
        <ThisPhoneWarning
          isVisible={openSheet === 'warning'}
          profileName={
            guardedRequest.subject.kind === 'profile' ? guardedRequest.subject.name : undefined
          }
          onConfirm={() => sendRequest(guardedRequest)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );

  return { applyChange, openOptions, isPending, sheets };
}
