import * as fc from 'fast-check';

import { buildQrPayload } from './build-qr-payload';

const PROPERTY_OPTIONS = { seed: 4827, numRuns: 300 };
const FIELD = String.raw`((?:\\[\\;,:"]|[^\\;,:"])*)`;
const PAYLOAD = new RegExp(`^WIFI:T:WPA;S:${FIELD};P:${FIELD};;$`);

const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'\\;,:"$&PS ') }),
);

describe('buildQrPayload', () => {
  it('escapes with one backslash', () => {
    expect(buildQrPayload({ ssid: 'Home;Net', password: String.raw`ab;c\d:12` })).toBe(
      String.raw`WIFI:T:WPA;S:Home\;Net;P:ab\;c\\d\:12;;`,
    );
  });

  it('adds no quotes to values that look hexadecimal', () => {
    expect(buildQrPayload({ ssid: 'CAFE', password: 'face2048' })).toBe(
      'WIFI:T:WPA;S:CAFE;P:face2048;;',
    );
  });

  it('round-trips any name and password through a strict parser', () => {
    fc.assert(
      fc.property(anyText, anyText, (ssid, password) => {
        const fields = PAYLOAD.exec(buildQrPayload({ ssid, password }))?.slice(1);
        expect(fields?.map((field) => field.replace(/\\(.)/g, '$1'))).toEqual([ssid, password]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
