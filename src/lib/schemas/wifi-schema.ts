import { z } from 'zod';

import {
  startSetupWifiBodyPasswordMax as PASSWORD_MAX_LENGTH,
  startSetupWifiBodyPasswordMin as PASSWORD_MIN_LENGTH,
  startSetupWifiBodySsidMax as SSID_MAX_BYTES,
} from '@/lib/api/generated/schemas/setup';

const CONTROL_CHARACTER = /\p{Cc}/u;
const INVISIBLE_CHARACTER = /[\p{C}\p{Z}]/u;
// Takes a letter together with its combining accent, so that the message shows what was typed.
const NOT_PRINTABLE_ASCII = /.\p{M}+|[^ -~]/u;

function describeUnsupportedCharacter(character: string): string {
  return INVISIBLE_CHARACTER.test(character)
    ? 'This has a hidden character, probably from pasting. Type the password instead.'
    : `Wi-Fi passwords can’t include “${character}”. Use plain English letters, numbers and symbols.`;
}

/** Never trimmed: a space is part of the name, and devices that saved it must match it exactly. */
export const ssidSchema = z
  .string()
  .min(1, 'Enter a name for your Wi-Fi.')
  .refine(
    (ssid) => !CONTROL_CHARACTER.test(ssid),
    'The name can’t include line breaks, tabs or hidden characters.',
  )
  .refine(
    (ssid) => new TextEncoder().encode(ssid).length <= SSID_MAX_BYTES,
    `That name is too long. ${SSID_MAX_BYTES} characters fit, and emoji and accented letters count as more than one.`,
  );

export const wifiPasswordSchema = z
  .string()
  .superRefine((password, context) => {
    const character = NOT_PRINTABLE_ASCII.exec(password)?.[0];
    if (character)
      context.addIssue({ code: 'custom', message: describeUnsupportedCharacter(character) });
  })
  .refine((password) => !password.startsWith(' '), 'Remove the space at the start of the password.')
  .refine((password) => !password.endsWith(' '), 'Remove the space at the end of the password.')
  .min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`)
  .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters.`)
  .regex(/[a-z]/i, 'Include at least one letter.')
  .regex(/\d/, 'Include at least one number.');

export const wifiCredentialsSchema = z.object({ ssid: ssidSchema, password: wifiPasswordSchema });

export type WifiCredentials = z.infer<typeof wifiCredentialsSchema>;

/** Returns a warning for a name that is valid but easy to mistype on another device. */
export function getSsidWarning(ssid: string): string | undefined {
  if (ssid !== ssid.trimStart()) return 'This name starts with a space, which is easy to miss.';
  if (ssid !== ssid.trimEnd()) return 'This name ends with a space, which is easy to miss.';
  return undefined;
}
