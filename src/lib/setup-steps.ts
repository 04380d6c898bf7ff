import type { SetupResponse } from './api/generated/models';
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

/** A scanned label stays on the phone until it is claimed, so another phone has to scan it again. */
export function getResumeStep(setup: SetupResponse, label: LabelValues): number {
  const hasMac = typedLabelSchema.shape.mac.safeParse(label.mac).success;
  return setup.step === SetupStep.confirm && !hasMac ? SetupStep.scan : setup.step;
}

export function getSetupProgress(step: number): { step: number; stepCount: number } {
  return { step, stepCount: SETUP_STEP_COUNT };
}
