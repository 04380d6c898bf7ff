import { z } from 'zod';

import { claimGatewayBodySerialMax as SERIAL_MAX_LENGTH } from '@/lib/api/generated/schemas/setup';
import { normalizeMacAddress } from '@/lib/mac-address';
import { parseLabel } from '@/lib/parse-label';

const MAC_DIGIT_COUNT = 12;

/** Accepts what the label prints, with or without its "MAC" caption. O is read as 0, and I or L as 1. */
function parseTypedMac(text: string): string | null {
  return parseLabel(text).mac ?? normalizeMacAddress(correctMacDigits(text));
}

function correctMacDigits(text: string): string {
  return text
    .replace(/^\s*mac/i, '')
    .replace(/[\s:.\u2010-\u2015-]/g, '')
    .replace(/o/gi, '0')
    .replace(/[il]/gi, '1');
}

function describeInvalidMac(text: string): string {
  const digits = correctMacDigits(text);
  const invalidCharacter = /[^0-9a-f]/iu.exec(digits)?.[0];
  if (digits === '') return 'Enter the MAC address from the label.';
  if (invalidCharacter)
    return `A MAC address uses only 0–9 and A–F, so “${invalidCharacter}” can’t be right.`;
  return `A MAC address has ${MAC_DIGIT_COUNT} letters and numbers. This one has ${digits.length}.`;
}

const macSchema = z.string().transform((text, context) => {
  const mac = parseTypedMac(text);
  if (mac) return mac;
  context.addIssue({ code: 'custom', message: describeInvalidMac(text) });
  return z.NEVER;
});

// "SN" is removed only when punctuation or a space marks it as the caption: a serial may start with it.
const optionalSerialSchema = z
  .string()
  .transform((text) => text.replace(/^\s*(?:s\/n:?|sn[:\s])|\s/gi, '').toUpperCase())
  .pipe(
    z
      .string()
      .max(SERIAL_MAX_LENGTH, 'That’s too long for a serial number. Check the label again.')
      .regex(
        /^(?:[0-9A-Z][0-9A-Z._-]*)?$/,
        'Use only the letters, numbers and dashes shown after “S/N”.',
      ),
  );

/** Manual entry. The serial may stay empty, because the confirmation asks for it again. */
export const typedLabelSchema = z.object({ mac: macSchema, serial: optionalSerialSchema });

export const claimSchema = typedLabelSchema.extend({
  serial: optionalSerialSchema.refine(
    (serial) => serial !== '',
    'Enter the serial number from the label.',
  ),
});

/** An unknown value is the empty string. */
export type LabelValues = z.infer<typeof typedLabelSchema>;

export interface LabelDraft extends LabelValues {
  /** Whether the values came from the form, which then opens again in place of the camera. */
  isTyped: boolean;
}

export const EMPTY_LABEL_DRAFT: LabelDraft = { mac: '', serial: '', isTyped: false };
