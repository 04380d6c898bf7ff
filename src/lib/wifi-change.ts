import type { WifiCredentials } from '@/lib/schemas/wifi-schema';

import type { WifiChangeFailure } from './api/generated/models';

export interface SentChange {
  id: string;
  /** Milliseconds since the epoch, on the phone's clock. */
  sentAt: number;
}

/** A change of the main network whose outcome the user has not seen yet. */
export interface StoredWifiChange extends SentChange {
  next: WifiCredentials;
  previous: WifiCredentials;
}

/** `not_received` means that the server has no record of the change. */
export type ChangeFailure = WifiChangeFailure | 'not_received';
export type ChangeOutcome = 'pending' | 'applied' | ChangeFailure;

export const CHANGE_FAILURE_MESSAGES: Record<ChangeFailure, string> = {
  gateway_offline: 'Your gateway lost its connection before the change was finished.',
  gateway_refused: 'Your gateway didn’t accept the change.',
  gateway_timeout: 'Your gateway didn’t answer in time.',
  not_received: 'The change didn’t reach Trellis.',
};

export function isFailure(outcome: ChangeOutcome | undefined): outcome is ChangeFailure {
  return outcome !== undefined && outcome in CHANGE_FAILURE_MESSAGES;
}

export function isRename({ next, previous }: Pick<StoredWifiChange, 'next' | 'previous'>): boolean {
  return next.ssid !== previous.ssid;
}

/** Returns the fields that the user edited, so that a retry does not write stale values back. */
export function getEditedFields({ next, previous }: StoredWifiChange): Partial<WifiCredentials> {
  return {
    ...(next.ssid !== previous.ssid && { ssid: next.ssid }),
    ...(next.password !== previous.password && { password: next.password }),
  };
}
