export type Range = readonly [minimum: number, maximum: number];

export interface ChartPoint {
  /** Milliseconds since the epoch. */
  time: number;
  /** Null where nothing was measured. */
  value: number | null;
}

export type MeasuredPoint = ChartPoint & { value: number };

export function isMeasured(point: ChartPoint): point is MeasuredPoint {
  return point.value !== null;
}

/** Returns the linear map from `domain` to `range`. A domain of one value maps to the middle. */
export function createScale(
  [domainStart, domainEnd]: Range,
  [rangeStart, rangeEnd]: Range,
): (value: number) => number {
  return (value) => {
    const fraction =
      domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];

/** Returns a range from 0 that contains `values` and whose end and midpoint are round numbers. */
export function getValueRange(values: readonly number[]): Range {
  const maximum = Math.max(2, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  const multiple = ROUND_MULTIPLES.find((candidate) => candidate * magnitude >= maximum) ?? 10;
  return [0, multiple * magnitude];
}

/** Splits `points` into the runs between their null values. */
export function splitAtGaps(points: readonly ChartPoint[]): MeasuredPoint[][] {
  const runs: MeasuredPoint[][] = [[]];
  for (const point of points) {
    if (isMeasured(point)) runs.at(-1)?.push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

export function findNearestPoint(
  points: readonly MeasuredPoint[],
  time: number,
): MeasuredPoint | undefined {
  return points.reduce<MeasuredPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.time - time) <= Math.abs(point.time - time) ? nearest : point,
    undefined,
  );
}
