import { getCalendars } from 'expo-localization';

import {
  describeDay,
  describeScheduleEffect,
  describeWeek,
  formatDays,
  getWeekDays,
} from './schedule-text';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), Weekday: { SUNDAY: 1 } }));

function setCalendar(firstWeekday: number, uses24hourClock = false) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, uses24hourClock, calendar: null, timeZone: null }]);
}

beforeEach(() => setCalendar(1));

test.each([
  [1, [0, 1, 2, 3, 4, 5, 6]],
  [2, [1, 2, 3, 4, 5, 6, 0]],
  [7, [6, 0, 1, 2, 3, 4, 5]],
])('orders the week from the calendar’s first weekday %i', (firstWeekday, expected) => {
  setCalendar(firstWeekday);

  expect(getWeekDays()).toEqual(expected);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[0, 5, 6], 'Fri–Sun'],
  [[1, 3, 4, 5], 'Mon, Wed–Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('formats days %j', (days, expected) => {
  expect(formatDays(days)).toBe(expected);
});

test.each([
  [
    [1, 2, 3, 4, 5],
    '21:00',
    '07:00',
    'Pauses for 10 hours. Friday’s pause ends on Saturday morning.',
  ],
  [[6], '22:00', '13:30', 'Pauses for 15 hours 30 minutes. Saturday’s pause ends on Sunday.'],
  [[0, 1, 2, 3, 4, 5, 6], '23:00', '06:00', 'Pauses for 7 hours. Each pause ends the next day.'],
  [[1], '22:00', '00:00', 'Pauses for 2 hours.'],
  [[1], '16:00', '16:01', 'Pauses for 1 minute.'],
  [[1], '16:00', '16:00', null],
  [[], '16:00', '17:00', null],
])('describes the effect of %j from %s to %s', (days, start, end, expected) => {
  expect(describeScheduleEffect({ days, start, end })).toBe(expected);
});

test('describes a day in the phone’s clock format', () => {
  setCalendar(2, true);

  const layers = [
    { description: 'paused', segments: [{ day: 2, startMinute: 1260, endMinute: 1440 }] },
    { description: 'extra time', segments: [{ day: 2, startMinute: 1320, endMinute: 1350 }] },
  ];

  expect(describeDay(2, layers)).toBe('Tuesday: paused 21:00 – 00:00; extra time 22:00 – 22:30');
});

test('totals the week', () => {
  const segments = [
    { day: 1, startMinute: 1260, endMinute: 1440 },
    { day: 2, startMinute: 0, endMinute: 420 },
  ];

  expect(describeWeek(segments)).toBe('Schedules pause the internet for 10 hours a week.');
});
