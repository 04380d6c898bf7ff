import type {
  SignalQuality,
  TuningChangeResponse,
  TuningKind,
  TuningOutcome,
  TuningStatus,
  TuningSummary,
} from '@/lib/api/generated/models';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';

import { formatCount } from './format-quantity';

interface OutcomeAppearance {
  label: string;
  tone: 'primary' | 'info' | 'warning' | 'textMuted';
}

export const TUNING_OUTCOMES: Record<TuningOutcome, OutcomeAppearance> = {
  checking: { label: 'Checking', tone: 'info' },
  improved: { label: 'Helped', tone: 'primary' },
  unchanged: { label: 'No difference', tone: 'textMuted' },
  worse: { label: 'Didn’t help', tone: 'warning' },
  refused: { label: 'Declined', tone: 'warning' },
  not_applied: { label: 'Didn’t move', tone: 'warning' },
  unknown: { label: 'Not measured', tone: 'textMuted' },
};

const TITLES: Record<TuningKind, { improved: string; applied: string; failed: string }> = {
  channel: {
    improved: 'Moved to a quieter channel',
    applied: 'Tried another channel',
    failed: 'Couldn’t change the channel',
  },
  undo: {
    improved: 'Went back to the earlier channel',
    applied: 'Went back to the earlier channel',
    failed: 'Couldn’t undo a channel change',
  },
  steering: {
    improved: 'Moved a device to a better signal',
    applied: 'Tried moving a device',
    failed: 'Couldn’t move a device',
  },
};

export function isTuningAvailable(status: TuningStatus): boolean {
  return status.canTuneChannels || status.canSteerDevices;
}

export function describeTuningStatus(status: TuningStatus): string {
  if (!isTuningAvailable(status)) {
    return 'Not available on your gateway';
  }
  if (!status.isEnabled) {
    return 'Off';
  }
  return status.recentChangeCount === 0
    ? 'On · No changes this week'
    : `${formatCount(status.recentChangeCount, 'change')} this week`;
}

/** Returns a sentence for each part of tuning that the gateway lacks. */
export function describeTuningLimits(status: TuningStatus): string {
  return [
    !status.canTuneChannels && 'Your gateway can’t look for quieter channels.',
    status.canTuneChannels &&
      !status.canTuneExtenderChannels &&
      'Your gateway can change its own channels, but not those of extenders.',
    !status.canSteerDevices && 'Your gateway can’t move devices to a better signal.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function getChangeTitle({ kind, outcome }: TuningSummary): string {
  if (outcome === 'refused' || outcome === 'not_applied') {
    return TITLES[kind].failed;
  }
  return TITLES[kind][outcome === 'improved' ? 'improved' : 'applied'];
}

export function getMeasureName(kind: TuningKind): string {
  return kind === 'steering' ? 'Signal' : 'Interference';
}

/** Only a signal has a `quality`. Any other value is a percentage of airtime. */
export function formatChangeValue(value: number, quality: SignalQuality | null): string {
  return quality ? SIGNAL_QUALITIES[quality].label : `${value}%`;
}

export function describeChangeResult(change: TuningSummary): string {
  const { valueBefore, valueAfter, qualityBefore, qualityAfter } = change;
  if (valueAfter === null) {
    return describeMissingResult(change);
  }
  const measureName = getMeasureName(change.kind);
  const before = formatChangeValue(valueBefore, qualityBefore).toLowerCase();
  const after = formatChangeValue(valueAfter, qualityAfter).toLowerCase();
  if (change.outcome === 'unchanged') {
    return `${measureName} stayed about the same`;
  }
  const verb = valueAfter < valueBefore ? 'fell' : 'rose';
  return before === after
    ? `${measureName} ${verb}, but is still ${after}`
    : `${measureName} ${verb} from ${before} to ${after}`;
}

function describeMissingResult({ kind, outcome }: TuningSummary): string {
  switch (outcome) {
    case 'checking':
      return 'Checking whether it helped';
    case 'refused':
      return 'Your gateway declined the change';
    case 'not_applied':
      return kind === 'steering' ? 'The device stayed where it was' : 'The channel stayed the same';
    default:
      return 'We couldn’t measure the result';
  }
}

export function describeChangeReason(change: TuningChangeResponse): string {
  const { previousChannel, channel } = change;
  const nodeName = change.nodeName ?? 'a removed extender';
  if (change.kind === 'steering') {
    const deviceName = change.deviceName ?? 'A removed device';
    const previousNodeName = change.previousNodeName ?? 'a removed extender';
    return `${deviceName} had a weak signal from ${previousNodeName}, and ${nodeName} could reach it better.`;
  }
  const radio = `${change.band} GHz at ${nodeName}`;
  return change.kind === 'undo'
    ? `On ${radio}, channel ${previousChannel} turned out busier than channel ${channel}.`
    : `On ${radio}, other Wi-Fi crowded channel ${previousChannel}, and channel ${channel} looked quieter.`;
}
