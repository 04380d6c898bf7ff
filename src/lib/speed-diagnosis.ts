import { differenceInHours } from 'date-fns/differenceInHours';

import { formatMbps, type SpeedResult } from '@/lib/text/speed-text';

// Protocol overhead alone keeps a healthy line a little under its plan.
const MIN_PLAN_FRACTION = 0.8;
const MIN_WIFI_FRACTION = 0.9;
// Wi-Fi carries only about half of its link rate as data.
const LINK_RATE_EFFICIENCY = 0.5;
// Covers the gap between two nightly tests.
const MAX_COMPARABLE_HOURS = 36;

export interface Diagnosis {
  limit: 'provider' | 'wifi' | 'none' | 'unknown';
  title: string;
  message: string;
  /** A test of the other kind would settle the question. */
  needsOtherTest?: boolean;
}

/** Says what limits the speed, from the shown `result` and the latest one of the other kind. */
export function diagnoseSpeed(
  result: SpeedResult,
  otherResult: SpeedResult | undefined,
  planSpeedMbps: number | null,
): Diagnosis {
  const isComparable =
    otherResult && Math.abs(differenceInHours(result.at, otherResult.at)) < MAX_COMPARABLE_HOURS;
  const results = isComparable ? [result, otherResult] : [result];
  const internetMbps = results.find(({ kind }) => kind === 'internet')?.downMbps;
  const wifiResult = results.find(({ kind }) => kind === 'wifi');
  const wifiMbps = wifiResult?.downMbps;
  const wifiFraction = internetMbps && wifiMbps ? wifiMbps / internetMbps : Infinity;
  const planFraction = internetMbps && planSpeedMbps ? internetMbps / planSpeedMbps : Infinity;
  const isBelowPlan = planFraction < MIN_PLAN_FRACTION;
  // Where both fall short, the one that loses the larger fraction is named.
  const isWifiLimit = wifiFraction < (isBelowPlan ? planFraction : MIN_WIFI_FRACTION);

  if (internetMbps && wifiMbps && isWifiLimit) {
    return {
      limit: 'wifi',
      title: 'Your Wi-Fi is the limit',
      message: `${formatMbps(internetMbps)} reaches your home, but the last in-home test got ${formatMbps(wifiMbps)}. Move closer to the gateway, or add an extender near that spot.`,
    };
  }
  if (internetMbps && planSpeedMbps && isBelowPlan) {
    return {
      limit: 'provider',
      title: 'Your provider is the limit',
      message: `Only ${formatMbps(internetMbps)} of your ${formatMbps(planSpeedMbps)} plan reaches the gateway. If that lasts, contact your provider.`,
    };
  }
  if (wifiResult?.isEstimate && LINK_RATE_EFFICIENCY * wifiFraction < MIN_WIFI_FRACTION) {
    return {
      limit: 'unknown',
      title: 'Your Wi-Fi may be the limit',
      message:
        'The in-home estimate isn’t far above your internet speed, and real Wi-Fi speeds are lower. If it feels slow here, try closer to the gateway.',
    };
  }
  if (internetMbps && wifiMbps) {
    return {
      limit: 'none',
      title: 'Your Wi-Fi keeps up',
      message: `It carries the ${formatMbps(internetMbps)} that your provider delivers, so only a faster internet plan would raise your speed.`,
    };
  }
  return {
    limit: 'unknown',
    title: 'Provider or Wi-Fi?',
    needsOtherTest: true,
    message: internetMbps
      ? 'This is the speed that reaches your gateway. Run the in-home test where it feels slow to see how much reaches this phone.'
      : 'This is the speed inside your home. Run the internet test to compare it with what your provider delivers.',
  };
}
