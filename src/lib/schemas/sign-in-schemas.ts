import { z } from 'zod';

export const CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .pipe(
    z.email({
      pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
      error: INVALID_EMAIL_MESSAGE,
    }),
  );

export const emailFormSchema = z.object({ email: emailSchema });

export type EmailForm = z.infer<typeof emailFormSchema>;

/** Keeps the digits of typed or pasted text, such as " 004 271 ". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
