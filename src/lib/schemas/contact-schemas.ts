import { z } from 'zod';

import {
  updateAccountBodyPhoneNumberOneMax as MAX_PHONE_NUMBER_LENGTH,
  updateAccountBodyPhoneNumberOneRegExp as PHONE_NUMBER_PATTERN,
} from '@/lib/api/generated/schemas/account';

import { nameSchema } from './name-schema';
import { emailSchema } from './sign-in-schemas';

/** An empty value clears the name. */
export const displayNameSchema = z
  .string()
  .trim()
  .superRefine((name, context) => {
    const message = name && nameSchema.safeParse(name).error?.issues[0]?.message;
    if (message) context.addIssue(message);
  });

/** An empty value clears the number. */
export const phoneNumberSchema = z
  .string()
  // A number copied from Contacts has direction marks, and non-breaking spaces and hyphens.
  .transform((text) =>
    text
      .replace(/\p{Cf}/gu, '')
      .replace(/[\p{Pd}/]/gu, '-')
      .replace(/\s+/g, ' ')
      .trim(),
  )
  .refine(
    (text) =>
      text === '' || (text.length <= MAX_PHONE_NUMBER_LENGTH && PHONE_NUMBER_PATTERN.test(text)),
    'Enter 7 to 15 digits, like (212) 555-0142.',
  );

/** Also accepts an address as mail apps copy it: "Invitee <invitee@example.com>" or "mailto:invitee@example.com". */
export const inviteeEmailSchema = z
  .string()
  .trim()
  .min(1, 'Enter their e-mail address.')
  .transform((text) => text.replace(/^[^<]*<([^<>]*)>$/, '$1').replace(/^mailto:/i, ''))
  .pipe(emailSchema);
