import type { SignalQuality } from './api/generated/models';

interface SignalAppearance {
  /** The number of filled signal bars. */
  level: number;
  label: string;
  tone: 'primary' | 'warning';
}

export const SIGNAL_QUALITIES: Record<SignalQuality, SignalAppearance> = {
  excellent: { level: 4, label: 'Excellent', tone: 'primary' },
  good: { level: 3, label: 'Good', tone: 'primary' },
  fair: { level: 2, label: 'Fair', tone: 'primary' },
  weak: { level: 1, label: 'Weak', tone: 'warning' },
};

/** Returns "Good signal". */
export function describeSignal(quality: SignalQuality): string {
  return `${SIGNAL_QUALITIES[quality].label} signal`;
}
