import { displayNameSchema, inviteeEmailSchema, phoneNumberSchema } from './contact-schemas';

test.each([
  ' Invitee@Example.com ',
  'Invitee Name <invitee@example.com>',
  'mailto:invitee@example.com',
])('reads the address from %j', (text) => {
  expect(inviteeEmailSchema.parse(text)).toBe('invitee@example.com');
});

test('refuses two addresses at once', () => {
  expect(
    inviteeEmailSchema.safeParse('Invitee <invitee@example.com>, <other@example.com>').success,
  ).toBe(false);
});

test('cleans a phone number copied from Contacts', () => {
  expect(phoneNumberSchema.parse('\u202A+1\u00A0(212)\u00A0555\u20110142\u202C')).toBe(
    '+1 (212) 555-0142',
  );
});

test.each(['555', 'call me', `555${'-'.repeat(34)}0142`])('refuses the phone number %j', (text) => {
  expect(phoneNumberSchema.safeParse(text).success).toBe(false);
});

test('refuses a display name of 41 characters', () => {
  expect(displayNameSchema.safeParse('x'.repeat(41)).error?.issues[0]?.message).toBe(
    'Use at most 40 characters.',
  );
});
