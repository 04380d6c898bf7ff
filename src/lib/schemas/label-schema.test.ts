import { claimSchema, typedLabelSchema } from './label-schema';

const MAC = 'A4:11:62:0B:3C:9D';
const SERIAL = 'TG2419000731';

describe('claimSchema', () => {
  it.each([
    ' a411620b3c9d ',
    'A4-11-62-0B-3C-9D',
    'A411 620B 3C9D',
    'a4: 11: 62: 0b: 3c: 9d',
    'MAC A411620B3C9D',
    'A4–11–62–0B–3C–9D',
    'A4lI62OB3C9D',
  ])('normalizes the typed MAC %j', (mac) => {
    expect(claimSchema.parse({ mac, serial: SERIAL }).mac).toBe(MAC);
  });

  it.each([
    ['', 'Enter the MAC address'],
    ['A4-11', 'This one has 4'],
    ['A411620B3C9D0', 'This one has 13'],
    ['A411620B3C9G', '“G”'],
  ])('rejects the MAC %j with %j', (mac, expectedMessage) => {
    expect(claimSchema.safeParse({ mac, serial: SERIAL }).error?.issues[0]?.message).toContain(
      expectedMessage,
    );
  });

  it.each([' tg2419000731\n', 'TG24 1900 0731', 'S/N TG2419000731', 'SN: TG2419000731'])(
    'normalizes the typed serial %j',
    (serial) => {
      expect(claimSchema.parse({ mac: MAC, serial }).serial).toBe(SERIAL);
    },
  );

  it('keeps the first letters of a serial that starts with SN', () => {
    expect(claimSchema.parse({ mac: MAC, serial: 'SN2419' }).serial).toBe('SN2419');
  });

  it.each([
    [' ', 'Enter the serial number'],
    ['TG24#19', 'only the letters, numbers and dashes'],
    ['7'.repeat(65), 'too long'],
  ])('rejects the serial %j with %j', (serial, expectedMessage) => {
    expect(claimSchema.safeParse({ mac: MAC, serial }).error?.issues[0]?.message).toContain(
      expectedMessage,
    );
  });
});

describe('typedLabelSchema', () => {
  it('accepts an empty serial', () => {
    expect(typedLabelSchema.parse({ mac: MAC, serial: '' })).toEqual({ mac: MAC, serial: '' });
  });
});
