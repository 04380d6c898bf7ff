import { describeUses } from './speed-text';

const SUMMARY = { at: '2027-01-10T08:00:00Z', downMbps: 912, upMbps: 41, latencyMs: 11 };

test.each([
  [{ downMbps: 30 }, 'one 4K stream'],
  [{ downMbps: 2 }, 'video will struggle'],
  [{ latencyMs: 180 }, 'Calls and games may lag'],
  [{ upMbps: 1 }, 'slow upload'],
])('describes the uses of %j', (overrides, expected) => {
  expect(describeUses({ ...SUMMARY, ...overrides })).toContain(expected);
});
