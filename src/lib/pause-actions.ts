import type {
  AllowanceRequestMinutes,
  DeviceResponse,
  PauseDuration,
  PauseState,
  ProfileResponse,
} from './api/generated/models';

/** A device or a profile, reduced to what pausing needs. */
export interface PauseSubject {
  kind: 'device' | 'profile';
  id: string;
  name: string;
  /** The devices that lose internet access when the subject is paused. */
  deviceIds: readonly string[];
  /** The profile of a device. */
  profileName: string | null;
  /** True while the subject has a manual pause, which is all that resuming clears. */
  hasOwnPause: boolean;
  pauseState: PauseState;
}

export type PauseChange =
  | { type: 'pause'; duration: PauseDuration }
  | { type: 'resume' }
  | { type: 'allow'; minutes: AllowanceRequestMinutes }
  | { type: 'endAllowance' }
  | { type: 'approve' };

export interface PauseAction {
  label: string;
  /** For a swipe action. */
  shortLabel: string;
  icon: 'pause' | 'play' | 'timer-plus-outline' | 'timer-off-outline' | 'check';
  change: PauseChange;
}

export function toDeviceSubject(device: DeviceResponse): PauseSubject {
  const { id, name, profileName, paused, pauseState } = device;
  return {
    kind: 'device',
    id,
    name,
    deviceIds: [id],
    profileName,
    hasOwnPause: paused,
    pauseState,
  };
}

export function toProfileSubject(profile: ProfileResponse): PauseSubject {
  const { id, name, deviceIds, pausedNow, pauseState } = profile;
  return {
    kind: 'profile',
    id,
    name,
    deviceIds,
    profileName: null,
    hasOwnPause: pausedNow,
    pauseState,
  };
}

export const PAUSE_UNTIL_RESUMED: PauseChange = { type: 'pause', duration: 'until_resumed' };

/** True while an allowance lifts a pause that is still in force when the allowance ends. */
export function isPauseDeferred({ allowedUntil, nextPauseAt }: PauseState): boolean {
  return allowedUntil !== null && allowedUntil === nextPauseAt;
}

/** True until the user approves a new device, or rejects it with "Not mine", which pauses it. */
export function isAwaitingDecision({ pauseState, paused }: DeviceResponse): boolean {
  return pauseState.reason === 'approval' && !paused;
}

/** Returns the one-tap action that fits the subject's state. */
export function getQuickAction({ kind, hasOwnPause, pauseState }: PauseSubject): PauseAction {
  const isDevice = kind === 'device';
  if (pauseState.reason === 'approval') {
    return { label: 'Approve', shortLabel: 'Approve', icon: 'check', change: { type: 'approve' } };
  }
  if (isPauseDeferred(pauseState)) {
    return {
      label: 'End extra time',
      shortLabel: 'End time',
      icon: 'timer-off-outline',
      change: { type: 'endAllowance' },
    };
  }
  if (!pauseState.isPaused) {
    const label = isDevice ? 'Pause internet' : 'Pause now';
    return { label, shortLabel: 'Pause', icon: 'pause', change: PAUSE_UNTIL_RESUMED };
  }
  if (hasOwnPause) {
    const label = isDevice ? 'Resume internet' : 'Resume';
    return { label, shortLabel: 'Resume', icon: 'play', change: { type: 'resume' } };
  }
  return {
    label: 'Allow 30 min',
    shortLabel: '+30 min',
    icon: 'timer-plus-outline',
    change: { type: 'allow', minutes: 30 },
  };
}

/** True if `change` can cut off a device that has internet access. */
export function isBlockingChange({ type }: PauseChange): boolean {
  return type === 'pause' || type === 'endAllowance';
}
