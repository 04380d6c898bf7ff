import { typedLabelSchema, type LabelValues } from '@/lib/schemas/label-schema';

export const SetupStep = {
  name: 1,
  scan: 2,
  confirm: 3,
  layout: 4,
  coax: 5,
  power: 6,
  light: 7,
  wifi: 8,
} as const;

export const SETUP_STEP_COUNT = Object.keys(SetupStep).length;

/**
 * Returns `step`, or the scan if there is no MAC address to confirm: the label was scanned on
 * another phone, or its entry was abandoned.
 */
export function getAvailableStep(step: number, label: LabelValues): number {
  const hasMac = typedLabelSchema.shape.mac.safeParse(label.mac).success;
  return step === SetupStep.confirm && !hasMac ? SetupStep.scan : step;
}

export function getSetupProgress(step: number): { step: number; stepCount: number } {
  return { step, stepCount: SETUP_STEP_COUNT };
}
