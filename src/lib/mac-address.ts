const HEX = '[0-9a-f]';

/** Regular expression source for a MAC address in any usual spelling. Use it with the `i` flag. */
export const MAC_SPELLING_PATTERN = `(?:${HEX}{2}(?:[:. -]?${HEX}{2}){5}|${HEX}{1,2}(?:[:-]${HEX}{1,2}){5})`;

const MAC_SPELLING = new RegExp(`^${MAC_SPELLING_PATTERN}$`, 'i');

/** Returns `text` in upper case with colons, or null if it is not a MAC address. */
export function normalizeMacAddress(text: string): string | null {
  const spelling = text.trim();
  if (!MAC_SPELLING.test(spelling)) return null;
  const octets = spelling.toUpperCase().match(/[0-9A-F]{1,2}/g) ?? [];
  return octets.map((octet) => octet.padStart(2, '0')).join(':');
}
