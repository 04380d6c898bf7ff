import * as fc from 'fast-check';

import { isWifiPayload, parseLabel } from './parse-label';

const MAC = '00:00:5E:00:53:A1';
const SERIAL = '7Q2K9X41';
const PROPERTY_OPTIONS = { seed: 2419, numRuns: 200 };

describe('parseLabel', () => {
  it.each([
    '00:00:5E:00:53:A1',
    '00-00-5e-00-53-a1',
    '0000.5e00.53a1',
    '00005e0053a1',
    '00 00 5E 00 53 A1',
    '00005E-0053A1',
    '0:0:5e:0:53:a1',
    ' \t00005E0053A1\r\n',
    'MAC00005E0053A1',
    'MAC Address: 00-00-5E-00-53-A1',
  ])('normalizes the MAC spelling %j', (payload) => {
    expect(parseLabel(payload)).toEqual({ mac: MAC, serial: null });
  });

  it.each([
    'SN:7Q2K9X41;MAC:00005E0053A1',
    'S/N: 7Q2K9X41\r\nMAC: 00:00:5E:00:53:A1\r\n',
    'Serial No. 7Q2K9X41\nMAC ID 0000.5E00.53A1',
    'mac=00005e0053a1,serial_number=7q2k9x41',
    'sn=7Q2K9X41 mac=00-00-5E-00-53-A1',
    '{"serial":"7Q2K9X41","mac":"00:00:5E:00:53:A1"}',
    '{\n  "macAddress": "00005E0053A1",\n  "serialNumber": "7Q2K9X41"\n}',
    'https://example.com/setup?sn=7Q2K9X41&mac=00005E0053A1',
    'https://example.com/100%?mac=00%3A00%3A5E%3A00%3A53%3AA1&sn=7Q2K9X41#start',
    'DPP:C:81/1;M:00005e0053a1;I:SN=7Q2K9X41;K:AAAA;;',
    'DPP:M:00005e0053a1;I:SN=7Q2K9X41;K:AAAA;;',
  ])('reads both fields of %j', (payload) => {
    expect(parseLabel(payload)).toEqual({ mac: MAC, serial: SERIAL });
  });

  it.each([
    'MTA MAC 00005E0053A2 HFC MAC 00005E0053A1',
    'CM MAC: 00005E0053A1\nWAN MAC: 00005E0053A3',
    'MAC:00005E0053A2;CMAC:00005E0053A1',
    '{"mac":"00005E0053A2","cmMac":"00005E0053A1"}',
    'mta_mac=00005E0053A2&hfc_mac=00005E0053A1',
  ])('prefers the cable modem MAC in %j', (payload) => {
    expect(parseLabel(payload).mac).toBe(MAC);
  });

  it('prefers an unqualified MAC to that of another interface', () => {
    expect(parseLabel('MTA MAC 00005E0053A2 MAC 00005E0053A1').mac).toBe(MAC);
  });

  it('reads nothing from the public key of a DPP code', () => {
    expect(parseLabel('DPP:C:81/1;K:A/MAC00005E0053A1/SN=AAAA;;')).toEqual({
      mac: null,
      serial: null,
    });
  });

  it.each(['SN7Q2K9X41', 'S/N 7Q2K9X41'])('reads the serial-only barcode %j', (payload) => {
    expect(parseLabel(payload)).toEqual({ mac: null, serial: SERIAL });
  });

  it('does not take a serial of 12 hexadecimal digits for a MAC', () => {
    expect(parseLabel('SN:241900073155')).toEqual({ mac: null, serial: '241900073155' });
  });

  it.each([
    'SN: MAC:00005E0053A1',
    'Serial number:\nMAC:00005E0053A1',
    '{"sn":null,"mac":"00005E0053A1"}',
  ])('reads no serial from the empty field in %j', (payload) => {
    expect(parseLabel(payload)).toEqual({ mac: MAC, serial: null });
  });

  it.each([
    '',
    'A4-11',
    'snapshot',
    '00005E0053A1FF',
    'MAC:00:00:5E:00:53:A1:FF',
    'MAC:00005E0053A',
    'KEY:00005E0053A1',
    'WIFI:T:WPA;S:SN-2419;P:00005E0053A1;;',
    'wifi:S:MAC 00005E0053A1;P:SN:7Q2K9X41;;',
  ])('reads nothing from %j', (payload) => {
    expect(parseLabel(payload)).toEqual({ mac: null, serial: null });
  });

  it('recovers any MAC and serial from any field format', () => {
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[0-9a-fA-F]{2}$/), { minLength: 6, maxLength: 6 }),
        fc.constantFrom('', ':', '-'),
        fc.stringMatching(/^[A-Z0-9]{6,20}$/),
        (octets, separator, serial) => {
          const mac = octets.join(separator);
          const payloads = [
            `SN:${serial};MAC:${mac}`,
            `MAC ${mac}\nS/N ${serial}`,
            JSON.stringify({ mac, serial }),
            `https://example.com/?sn=${serial}&mac=${encodeURIComponent(mac)}`,
          ];
          for (const payload of payloads) {
            expect(parseLabel(payload)).toEqual({ mac: octets.join(':').toUpperCase(), serial });
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a canonical MAC or null for any payload', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^(MAC:)?[0-9a-f:%-]{10,18}$/)),
        (payload) => {
          expect(parseLabel(payload).mac ?? MAC).toMatch(/^([0-9A-F]{2}:){5}[0-9A-F]{2}$/);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isWifiPayload', () => {
  it('recognizes a Wi-Fi QR code', () => {
    expect(isWifiPayload('WIFI:T:WPA;S:Home;P:maple2048;;')).toBe(true);
  });

  it('does not match a field named after the Wi-Fi interface', () => {
    expect(isWifiPayload('WIFI MAC:00005E0053A1')).toBe(false);
  });
});
