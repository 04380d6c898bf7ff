import { buildPauseState } from '@dev/api/devices';
import { CHICAGO_UTC_OFFSETS } from '@dev/api/locations';
import { buildProfile } from '@dev/api/profiles';

import { describePause, describeProfileStatus } from './pause-text';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

const context = {
  profileName: 'Kids',
  now: Date.parse('2027-01-12T06:00:00Z'),
  zone: 0,
};
const END = '2027-01-12T07:00:00Z';

test.each([
  [{ reason: 'approval' }, 'Paused until you approve it'],
  [{ reason: 'device' }, 'Paused until you resume it'],
  [{ reason: 'device', resumesAt: END }, 'Paused until 7:00 AM'],
  [{ reason: 'profile', resumesAt: END }, 'Paused with Kids until 7:00 AM'],
  [
    { reason: 'schedule', scheduleName: 'Bedtime', resumesAt: END },
    'Paused by Bedtime until 7:00 AM',
  ],
  [{ reason: 'schedule' }, 'Paused by a schedule'],
] as const)('says why and until when for %j', (overrides, expected) => {
  expect(describePause(buildPauseState({ isPaused: true, ...overrides }), context)).toBe(expected);
});

test('says when an allowance ends', () => {
  expect(describePause(buildPauseState({ allowedUntil: END }), context)).toBe(
    'Allowed until 7:00 AM',
  );
});

test.each([
  ['2027-11-06T23:00:00Z', 'Paused until tomorrow 7:00 AM'],
  ['2027-11-07T03:00:00Z', 'Paused until 7:00 AM'],
  ['2027-11-07T05:30:00Z', 'Paused until 7:00 AM'],
])('at %s, states an end after a daylight-saving change on the changed clock', (now, expected) => {
  const pauseState = buildPauseState({
    isPaused: true,
    reason: 'device',
    resumesAt: '2027-11-07T13:00:00Z',
  });

  expect(describePause(pauseState, { now: Date.parse(now), zone: CHICAGO_UTC_OFFSETS })).toBe(
    expected,
  );
});

test.each([
  [{ isPaused: true, reason: 'device', resumesAt: END }, 'Was paused until 7:00 AM'],
  [{ allowedUntil: END }, 'Was allowed until 7:00 AM'],
  [{ nextPauseAt: END }, 'A pause was due 7:00 AM'],
] as const)('states the cached %j in the past tense once its time has come', (state, expected) => {
  const profile = buildProfile({ pauseState: buildPauseState(state) });

  expect(describeProfileStatus(profile, { ...context, now: Date.parse(END) })).toBe(expected);
});

test('names the day of an end that passed over 12 hours ago', () => {
  const pauseState = buildPauseState({ isPaused: true, reason: 'device', resumesAt: END });

  expect(describePause(pauseState, { ...context, now: Date.parse('2027-01-13T08:00:00Z') })).toBe(
    'Was paused until yesterday 7:00 AM',
  );
});
