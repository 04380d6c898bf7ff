import { parsePlanSpeed, planSpeedSchema } from './plan-speed-schema';

test.each([
  ['500', 500],
  [' 1,000 Mbps ', 1000],
  ['1.2 Gig', 1200],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(parsePlanSpeed(planSpeedSchema.parse(text))).toBe(expected);
});

test.each(['0', '10001', '-5', 'fast', '1,5', '500/20'])('refuses %j', (text) => {
  expect(planSpeedSchema.safeParse(text).success).toBe(false);
});
