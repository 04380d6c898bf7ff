import { CHICAGO_UTC_OFFSETS } from '@dev/api/locations';

import { getUtcOffsetMinutes, parseZonedDateTime } from './time-zone';

test.each([
  ['2020-07-01T00:00:00Z', -360],
  ['2027-03-14T07:59:59Z', -360],
  ['2027-03-14T08:00:00Z', -300],
  ['2027-12-01T00:00:00Z', -360],
])('finds the UTC offset at %s', (instant, expected) => {
  expect(getUtcOffsetMinutes(instant, CHICAGO_UTC_OFFSETS)).toBe(expected);
});

test.each([
  ['2027-03-14T01:30', '2027-03-14T07:30:00.000Z'],
  ['2027-03-14T03:30', '2027-03-14T08:30:00.000Z'],
  ['2027-11-07T00:30', '2027-11-07T05:30:00.000Z'],
  ['2027-11-07T02:30', '2027-11-07T08:30:00.000Z'],
])('parses %s on a daylight-saving day', (dateTime, expected) => {
  expect(parseZonedDateTime(dateTime, CHICAGO_UTC_OFFSETS).toISOString()).toBe(expected);
});
