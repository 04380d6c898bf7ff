import { z } from 'zod';

import { createLocationBodyNameMax as MAX_NAME_LENGTH } from '@/lib/api/generated/schemas/locations';

/** The name of a location, device, node or profile. Like the server, it counts code points. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  )
  .refine(
    (name) => !/[\p{Cc}\p{Zl}\p{Zp}]/u.test(name),
    'A name can’t include line breaks, tabs or hidden characters.',
  );
