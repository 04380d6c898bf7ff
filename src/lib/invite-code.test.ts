import { inviteCodeSchema, parseInviteLink } from './invite-code';

test.each([
  '7KQ2-M9XA-41TB',
  ' 7kq2 m9xa 41tb\n',
  '7KQ2–M9XA—41TB.',
  'trellis://invite/7KQ2-M9XA-41TB',
  '<https://wifi.example.com/invite/7KQ2-M9XA-41TB?utm_source=mail>',
  'Or open the Trellis app and enter this code: 7KQ2-M9XA-41TB This invite works for 7 days',
])('reads the code from %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('7KQ2M9XA41TB');
});

test.each([
  [' ', 'Enter the code from your invite e-mail.'],
  ['7KQ2M9XA41TB0', 'An invite code has 12 letters and digits.'],
  ['004271', 'An invite code has 12 letters and digits.'],
])('refuses %j', (text, message) => {
  expect(inviteCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(message);
});

test.each(['trellis://invite/', 'trellis://devices', 'trellis://invite/../account'])(
  'finds no invite in %s',
  (url) => {
    expect(parseInviteLink(url)).toBeNull();
  },
);
