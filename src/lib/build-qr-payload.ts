import type { WifiCredentials } from '@/lib/schemas/wifi-schema';

function escapeField(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Values that look hexadecimal are not quoted, because iPhones take the quotes literally. */
export function buildQrPayload({ ssid, password }: WifiCredentials): string {
  return `WIFI:T:WPA;S:${escapeField(ssid)};P:${escapeField(password)};;`;
}
