import { emailSchema, extractCode } from './sign-in-schemas';

test('trims an address and makes it lower case', () => {
  expect(emailSchema.parse(' Homeowner@Example.com ')).toBe('homeowner@example.com');
});

test.each(['homeowner', 'homeowner@example', 'home owner@example.com'])('refuses %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('keeps the first six digits of a pasted code', () => {
  expect(extractCode('Code 004 271, valid for 10 minutes')).toBe('004271');
});
