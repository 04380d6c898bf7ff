import { createScale } from './chart-scale';

const MAXIMA_MBPS = [100, 200, 500, 1000, 2000, 5000];
const LARGEST_MAXIMUM_MBPS = 10_000;
const DEFAULT_REFERENCE_MBPS = 500;
// The ticks are evenly spaced on the dial, so that low speeds stay readable.
const TICK_FRACTIONS = [0, 0.01, 0.05, 0.1, 0.25, 0.5, 1];

/** Returns the ticks of the smallest dial that has room above each of the known `speedsMbps`. */
export function getGaugeTicks(speedsMbps: readonly (number | null | undefined)[]): number[] {
  const referenceMbps =
    Math.max(0, ...speedsMbps.map((speed) => speed ?? 0)) || DEFAULT_REFERENCE_MBPS;
  const maximum = MAXIMA_MBPS.find((value) => value > referenceMbps) ?? LARGEST_MAXIMUM_MBPS;
  return TICK_FRACTIONS.map((fraction) => fraction * maximum);
}

/** Returns the position of `speedMbps` on the dial, from 0 to 1. */
export function getGaugeFraction(speedMbps: number, ticks: readonly number[]): number {
  const endIndex = ticks.findIndex((tick) => tick > speedMbps);
  const [start, end] = [ticks[endIndex - 1], ticks[endIndex]];
  if (start === undefined || end === undefined) return 1;
  return createScale([start, end], [endIndex - 1, endIndex])(speedMbps) / (ticks.length - 1);
}

export function formatGaugeTick(speedMbps: number): string {
  return speedMbps >= 1000 ? `${speedMbps / 1000}G` : String(speedMbps);
}
