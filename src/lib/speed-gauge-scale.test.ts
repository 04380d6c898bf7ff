import { getGaugeFraction, getGaugeTicks } from './speed-gauge-scale';

test.each([
  [[50], 100],
  [[300, null], 500],
  [[300, 640], 1000],
  [[null, undefined], 1000],
  [[10_000], 10_000],
])('the dial for %j ends at %i', (speedsMbps, expected) => {
  expect(getGaugeTicks(speedsMbps).at(-1)).toBe(expected);
});

test.each([
  [0, 0],
  [5, 0.25],
  [55, 0.75],
  [100, 1],
  [250, 1],
])('%i Mbps is at %f of the dial', (speedMbps, expected) => {
  expect(getGaugeFraction(speedMbps, [0, 10, 100])).toBe(expected);
});
