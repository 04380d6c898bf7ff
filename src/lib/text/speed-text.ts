import type {
  SpeedSummary,
  SpeedTestFailure,
  SpeedTestKind,
  SpeedTestPhase,
  SpeedTestResponse,
} from '@/lib/api/generated/models';

import { formatNumber } from './format-quantity';

export type SpeedResult = SpeedTestResponse & SpeedSummary;

export const KIND_LABELS: Record<SpeedTestKind, string> = {
  internet: 'Internet',
  wifi: 'In-home Wi-Fi',
};

export const PHASE_LABELS: Record<SpeedTestPhase, string> = {
  queued: 'Starting…',
  latency: 'Testing latency…',
  download: 'Testing download…',
  upload: 'Testing upload…',
};

export const FAILURE_MESSAGES: Record<SpeedTestFailure, string> = {
  timeout: 'Your gateway didn’t report a result in time. Try again.',
  gateway_offline: 'Your gateway went offline. Try again once it’s back.',
  measurement_failed: 'Your gateway couldn’t complete the measurement. Try again.',
  phone_disconnected: 'This phone left the Wi-Fi. Rejoin it and try again.',
};

const USES = [
  { minMbps: 300, text: 'Plenty for a full house: 4K on every screen and big downloads at once.' },
  { minMbps: 75, text: 'Good for several 4K streams and a busy home online at once.' },
  { minMbps: 25, text: 'Good for one 4K stream, or HD video on a few devices.' },
  { minMbps: 5, text: 'Enough for browsing and one HD stream at a time.' },
];
const SLOWEST_USE = 'Enough for messages and e-mail, but video will struggle.';
const MIN_CALL_UPLOAD_MBPS = 3;
const MAX_INTERACTIVE_LATENCY_MS = 100;

export function isResult(test: SpeedTestResponse): test is SpeedResult {
  return test.status === 'done';
}

export function hasEnded(test: SpeedTestResponse): boolean {
  return test.status !== 'running';
}

/** Formats a rate or a latency without its unit: "912", or "4.5" below 10. */
export function formatReading(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value, value < 10 ? 1 : 0) : '–';
}

export function formatMbps(rateMbps: number): string {
  return `${formatReading(rateMbps)} Mbps`;
}

/** Returns the three readings as a screen reader should speak them. */
export function describeReadings({ downMbps, upMbps, latencyMs }: SpeedSummary): string {
  return `download ${formatMbps(downMbps)}, upload ${formatMbps(upMbps)}, latency ${formatReading(latencyMs)} ms`;
}

export function describeUses({ downMbps, upMbps, latencyMs }: SpeedSummary): string {
  const uses = USES.find(({ minMbps }) => downMbps >= minMbps)?.text ?? SLOWEST_USE;
  if (latencyMs > MAX_INTERACTIVE_LATENCY_MS) return `${uses} Calls and games may lag.`;
  if (upMbps < MIN_CALL_UPLOAD_MBPS) return `${uses} The slow upload may blur video calls.`;
  return uses;
}
