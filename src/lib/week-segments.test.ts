import { buildPauseState } from '@dev/api/devices';
import { buildProfile } from '@dev/api/profiles';

import { getManualSegments } from './week-segments';

const SUNDAY = 0;
const SATURDAY = 6;
// Saturday 22:00 on the location's clock.
const clock = { now: Date.parse('2027-01-17T03:00:00Z'), zone: -300 };

test('a pause until morning continues on the first day of the next week', () => {
  const profile = buildProfile({ pausedNow: true, pausedUntil: '2027-01-17T11:00:00Z' });

  expect(getManualSegments(profile, clock, SATURDAY).pause).toEqual([
    { day: SATURDAY, startMinute: 1320, endMinute: 1440 },
    { day: SUNDAY, startMinute: 0, endMinute: 360 },
  ]);
});

test.each([
  [SATURDAY, [SATURDAY]],
  [SUNDAY, [SATURDAY, SUNDAY]],
])('a pause without an end fills a week whose last day is %i', (lastDay, expectedDays) => {
  const { pause } = getManualSegments(buildProfile({ pausedNow: true }), clock, lastDay);

  expect(pause.map(({ day, endMinute }) => [day, endMinute])).toEqual(
    expectedDays.map((day) => [day, 1440]),
  );
});

test('an allowance runs from now to its end', () => {
  const pauseState = buildPauseState({ allowedUntil: '2027-01-17T03:30:00Z' });

  expect(getManualSegments(buildProfile({ pauseState }), clock, SATURDAY)).toEqual({
    pause: [],
    allowance: [{ day: SATURDAY, startMinute: 1320, endMinute: 1350 }],
  });
});

test('a cached pause that has ended has no segments', () => {
  const profile = buildProfile({ pausedNow: true, pausedUntil: '2027-01-17T02:00:00Z' });

  expect(getManualSegments(profile, clock, SATURDAY).pause).toEqual([]);
});
