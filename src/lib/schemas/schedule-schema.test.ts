import { BLANK_SCHEDULE, scheduleSchema } from './schedule-schema';

test('accepts a window that crosses midnight', () => {
  const values = { ...BLANK_SCHEDULE, start: '21:00', end: '07:00' };

  expect(scheduleSchema.safeParse(values).success).toBe(true);
});

test('reads a name of spaces as no name', () => {
  expect(scheduleSchema.parse({ ...BLANK_SCHEDULE, name: '  ' }).name).toBeNull();
});

test.each([
  ['days', { days: [] }],
  ['end', { start: '21:00', end: '21:00' }],
])('reports an error at %s for %j', (field, values) => {
  const { error } = scheduleSchema.safeParse({ ...BLANK_SCHEDULE, ...values });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});
