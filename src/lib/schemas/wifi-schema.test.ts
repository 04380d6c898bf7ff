import { getSsidWarning, ssidSchema, wifiPasswordSchema } from './wifi-schema';

describe('ssidSchema', () => {
  it.each(['🏠'.repeat(8), 'a'.repeat(32), 'Home;Net', '家', ' Home '])(
    'accepts %j unchanged',
    (ssid) => {
      expect(ssidSchema.parse(ssid)).toBe(ssid);
    },
  );

  it.each([
    ['', 'Enter a name'],
    [`${'🏠'.repeat(8)}a`, 'too long'],
    ['a'.repeat(33), 'too long'],
    ['Net\nx=1', 'line breaks'],
    ['Net\u0000', 'hidden characters'],
    ['Net\u0085', 'hidden characters'],
  ])('rejects %j with %j', (ssid, expectedMessage) => {
    expect(ssidSchema.safeParse(ssid).error?.issues[0]?.message).toContain(expectedMessage);
  });
});

describe('wifiPasswordSchema', () => {
  it.each(["it's2good4", 'maple 12', `${'a'.repeat(62)}1`, 'ab;c\\d:12'])(
    'accepts %j unchanged',
    (password) => {
      expect(wifiPasswordSchema.parse(password)).toBe(password);
    },
  );

  it.each([
    ['maple12', 'at least 8 characters'],
    [`${'a'.repeat(63)}1`, 'at most 63 characters'],
    ['12345678', 'one letter'],
    ['abcdefgh', 'one number'],
    ['crème2048', '“è”'],
    ['cre\u0300me2048', '“e\u0300”'],
    ['it’s2good4', '“’”'],
    ['maple2048🏠', '“🏠”'],
    ['maple\u00a02048', 'hidden character'],
    ['maple2048\n', 'hidden character'],
    ['maple12 ', 'space at the end'],
    [' maple12', 'space at the start'],
  ])('rejects %j with %j', (password, expectedMessage) => {
    expect(wifiPasswordSchema.safeParse(password).error?.issues[0]?.message).toContain(
      expectedMessage,
    );
  });
});

describe('getSsidWarning', () => {
  it.each([
    [' Home', 'starts with a space'],
    ['Home ', 'ends with a space'],
  ])('warns of the space in %j', (ssid, expectedWarning) => {
    expect(getSsidWarning(ssid)).toContain(expectedWarning);
  });

  it('does not warn of a space between words', () => {
    expect(getSsidWarning('Maple Street')).toBeUndefined();
  });
});
