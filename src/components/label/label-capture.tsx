import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import type { Progress } from '@/components/setup/step-progress';
import { StepScreen } from '@/components/setup/step-screen';
import { Banner, Button, SkeletonCard } from '@/components/ui';
import { useServices } from '@/contexts/services-context';
import type { NodeRole } from '@/lib/api/generated/models';
import type { Label } from '@/lib/parse-label';
import type { LabelDraft, LabelValues } from '@/lib/schemas/label-schema';

import { LabelForm } from './label-form';
import { ScannerViewport } from './scanner-viewport';

type Mode = 'requesting' | 'scanning' | 'typing' | 'denied' | 'failed';

const CAMERA_NOTICES: Partial<Record<Mode, ReactElement>> = {
  denied: (
    <Banner
      tone="info"
      icon="camera-off-outline"
      message="Camera access is off. Type the details here, or allow the camera in Settings."
      action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
    />
  ),
  failed: (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      message="The camera didn’t start. Type the details here instead."
    />
  ),
};

interface LabelCaptureProps {
  role: NodeRole;
  progress?: Progress;
  draft: LabelDraft;
  /** Shown above the camera, and above the form unless the camera has a notice of its own. */
  notice?: ReactNode;
  onDraftChange: (draft: LabelDraft) => void;
  /** Called once the draft holds a valid MAC address. Its serial may still be empty. */
  onComplete: () => void;
}

/** A page that reads an equipment label with the camera, or lets the user type it. */
export function LabelCapture({
  role,
  progress,
  draft,
  notice,
  onDraftChange,
  onComplete,
}: LabelCaptureProps): ReactElement {
  const { labelScanner } = useServices();
  const [mode, setMode] = useState<Mode>(draft.isTyped ? 'typing' : 'requesting');

  useEffect(() => {
    if (mode !== 'requesting') return undefined;
    let isCurrent = true;
    const finishRequest = (nextMode: Mode): void => {
      if (isCurrent) setMode(nextMode);
    };
    labelScanner.requestPermission().then(
      (isGranted) => finishRequest(isGranted ? 'scanning' : 'denied'),
      () => finishRequest('failed'),
    );
    return () => {
      isCurrent = false;
    };
  }, [labelScanner, mode]);

  function storeScannedLabel({ mac, serial }: Label): void {
    onDraftChange({ mac: mac ?? '', serial: serial ?? '', isTyped: false });
    if (mac) onComplete();
  }

  function submitTypedLabel(values: LabelValues): void {
    onDraftChange({ ...values, isTyped: true });
    onComplete();
  }

  if (mode === 'requesting' || mode === 'scanning') {
    return (
      <StepScreen
        progress={progress}
        title="Scan the label"
        message={`It’s on the bottom or back of your ${role}.`}
        footer={
          <Button
            label="Type it in instead"
            variant="secondary"
            icon="keyboard-outline"
            onPress={() => setMode('typing')}
          />
        }
      >
        {notice}
        {mode === 'scanning' ? (
          <ScannerViewport onRead={storeScannedLabel} onError={() => setMode('failed')} />
        ) : (
          <SkeletonCard height={400} />
        )}
      </StepScreen>
    );
  }

  return (
    <LabelForm
      role={role}
      progress={progress}
      initialValues={{ mac: draft.mac, serial: draft.serial }}
      onChange={(values) => onDraftChange({ ...values, isTyped: true })}
      onSubmit={submitTypedLabel}
      onScan={() => setMode('requesting')}
      notice={CAMERA_NOTICES[mode] ?? notice}
    />
  );
}
