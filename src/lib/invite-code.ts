import { z } from 'zod';

const CODE_LENGTH = 12;
const LINK_PATTERN = /\/invite\/([\w-]+)/i;
// Upper case only, which tells the code from the words of a pasted e-mail.
const MAILED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

/** Returns the code in an invite's app link or web link, or null for any other address. */
export function parseInviteLink(url: string): string | null {
  return LINK_PATTERN.exec(url)?.[1] ?? null;
}

/** Accepts a code with any letter case and separators, its link, or the text around it. */
export const inviteCodeSchema = z
  .string()
  .transform((text) => parseInviteLink(text) ?? MAILED_CODE_PATTERN.exec(text)?.[0] ?? text)
  .transform((text) => text.toUpperCase().replace(/[^0-9A-Z]/g, ''))
  .pipe(
    z
      .string()
      .min(1, 'Enter the code from your invite e-mail.')
      .length(CODE_LENGTH, `An invite code has ${CODE_LENGTH} letters and digits.`),
  );
