import { MAC_SPELLING_PATTERN, normalizeMacAddress } from './mac-address';

export interface Label {
  mac: string | null;
  serial: string | null;
}

const WORD_START = '(?<![a-z0-9])';
// What stands between a key and its value in plain text, key=value pairs, JSON and URL queries.
const SEPARATOR = `[ \\t"':=#.]`;
const MAC_KEY = 'mac(?:[ _-]?(?:address|addr|id))?';
const MAC_VALUE = `(${MAC_SPELLING_PATTERN})(?![a-z0-9]|[:-][0-9a-f]{2}\\b)`;
const SERIAL_KEY = '(?:serial(?:[ _-]?(?:number|num|no))?|s/n|sn)';
// The lookaheads keep an empty field from taking JSON's null, or the next key, as its value.
const SERIAL_VALUE = '(?!null\\b|number\\b|no\\b)([a-z0-9](?:[a-z0-9._-]*[a-z0-9])?)(?![a-z0-9:=])';

/** In order of precedence: the provider registers a gateway by its cable modem (CM or HFC) MAC. */
const MAC_FIELDS = [
  `${WORD_START}(?:(?:cm|hfc)(?:[ _-]?${MAC_KEY})?|cmac)${SEPARATOR}*${MAC_VALUE}`,
  `(?<!(?:mta|wan|lan|wi-?fi|ethernet)[ _-]?)${MAC_KEY}${SEPARATOR}*${MAC_VALUE}`,
  `${MAC_KEY}${SEPARATOR}*${MAC_VALUE}`,
  `(?:^DPP:|;)M:${MAC_VALUE}`,
].map((source) => new RegExp(source, 'i'));

const SERIAL_FIELDS = [
  `${WORD_START}${SERIAL_KEY}${SEPARATOR}+${SERIAL_VALUE}`,
  // A barcode of its own has no separator. The digit tells it from a word that starts with "sn".
  `^${SERIAL_KEY}(?=[a-z-]*\\d)${SERIAL_VALUE}`,
].map((source) => new RegExp(source, 'i'));

const DPP_PUBLIC_KEY = /(?<=^DPP:|;)K:[^;]*/i;
const PERCENT_ENCODED_ASCII = /%[0-7][0-9a-f]/gi;

function findFieldValue(text: string, fields: RegExp[]): string | undefined {
  return fields.map((field) => field.exec(text)?.[1]).find((value) => value !== undefined);
}

/** Whether `payload` is the QR code that joins the factory Wi-Fi network. */
export function isWifiPayload(payload: string): boolean {
  return /^\s*WIFI:/i.test(payload);
}

/**
 * Reads the MAC address and serial number from one scanned code. A code with no keys counts only
 * as a MAC address, since a bare serial number cannot be told from a model or part number.
 */
export function parseLabel(payload: string): Label {
  if (isWifiPayload(payload)) return { mac: null, serial: null };

  const text = payload
    .trim()
    .replace(DPP_PUBLIC_KEY, '')
    .replace(PERCENT_ENCODED_ASCII, decodeURIComponent);
  return {
    mac: normalizeMacAddress(findFieldValue(text, MAC_FIELDS) ?? text),
    serial: findFieldValue(text, SERIAL_FIELDS)?.toUpperCase() ?? null,
  };
}
