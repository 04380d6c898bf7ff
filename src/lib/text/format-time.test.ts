import { getCalendars } from 'expo-localization';

import {
  formatDay,
  formatDuration,
  formatMoment,
  formatTime,
  formatTimeAgo,
  formatWallTime,
} from './format-time';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const CHICAGO_OFFSET_MINUTES = -360;
// Tuesday, 22:00 in Chicago.
const NOW = '2027-01-13T04:00:00Z';

function setClockFormat(uses24hourClock: boolean) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, firstWeekday: null, timeZone: null, uses24hourClock }]);
}

beforeEach(() => setClockFormat(false));

test.each([
  [-360, '10:00 PM'],
  [-210, '12:30 AM'],
  [0, '4:00 AM'],
  [345, '9:45 AM'],
])('formats a time at a UTC offset of %i minutes', (offsetMinutes, expected) => {
  expect(formatTime(NOW, offsetMinutes)).toBe(expected);
});

test('follows the 24-hour clock of the phone', () => {
  setClockFormat(true);
  expect(formatTime(NOW, CHICAGO_OFFSET_MINUTES)).toBe('22:00');
});

test('formats a wall time without shifting it', () => {
  expect(formatWallTime('21:05')).toBe('9:05 PM');
});

test.each([
  ['2027-01-12T07:00:00Z', 'Today'],
  ['2027-01-12T05:00:00Z', 'Yesterday'],
  ['2027-01-09T18:00:00Z', 'Saturday'],
  ['2027-01-05T18:00:00Z', 'Jan 5'],
  ['2026-12-24T18:00:00Z', 'Dec 24, 2026'],
])('names the day of %s by the calendar of the location', (instant, expected) => {
  expect(formatDay(instant, NOW, CHICAGO_OFFSET_MINUTES)).toBe(expected);
});

test.each([
  ['2027-01-13T05:00:00Z', '11:00 PM'],
  ['2027-01-13T13:00:00Z', 'tomorrow 7:00 AM'],
  ['2027-01-15T13:00:00Z', 'Friday, 7:00 AM'],
])('adds the day to the moment %s unless it is today', (instant, expected) => {
  expect(formatMoment(instant, NOW, CHICAGO_OFFSET_MINUTES)).toBe(expected);
});

test.each([
  ['2027-01-13T04:05:00Z', 'just now'],
  ['2027-01-13T03:55:00Z', '5 minutes ago'],
  ['2027-01-09T10:00:00Z', '3 days ago'],
])('says how long ago %s was', (instant, expected) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expected);
});

test.each([
  [45, '45 sec'],
  [3600, '1 hr'],
  [5430, '1 hr 30 min'],
  [183_900, '2 d 3 hr'],
])('formats a duration of %i seconds', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
