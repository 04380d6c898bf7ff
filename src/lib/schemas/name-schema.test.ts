import { createLocationBodyNameMax as MAX_LENGTH } from '@/lib/api/generated/schemas/locations';

import { nameSchema } from './name-schema';

test('trims a name', () => {
  expect(nameSchema.parse(' Kids ')).toBe('Kids');
});

test('counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🏠'.repeat(MAX_LENGTH)).success).toBe(true);
});

test.each([
  [' ', /Enter a name/],
  ['a'.repeat(MAX_LENGTH + 1), /at most/],
  ['Kids\troom', /line breaks, tabs/],
])('refuses %j', (name, message) => {
  expect(nameSchema.safeParse(name).error?.issues[0]?.message).toMatch(message);
});
