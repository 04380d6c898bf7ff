export interface SignalQuality {
  /** The number of filled signal bars. */
  level: 1 | 2 | 3 | 4;
  label: 'Excellent' | 'Good' | 'Fair' | 'Weak';
  tone: 'primary' | 'warning';
}

/** The server alerts on an extender's link below this level. */
export const WEAK_SIGNAL_DBM = -72;

export function getSignalQuality(signalDbm: number): SignalQuality {
  if (signalDbm >= -55) return { level: 4, label: 'Excellent', tone: 'primary' };
  if (signalDbm >= -65) return { level: 3, label: 'Good', tone: 'primary' };
  if (signalDbm >= WEAK_SIGNAL_DBM) return { level: 2, label: 'Fair', tone: 'primary' };
  return { level: 1, label: 'Weak', tone: 'warning' };
}
