import { z } from 'zod';

export const MAX_ID_LENGTH = 64;

/** Bounded, non-empty text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters');
}

/** A fleet, driver or truck id: free text that the fleet platform chooses. */
export const idSchema = createTextSchema(MAX_ID_LENGTH);

/** No time zone is more than 14 hours from UTC, and PostgreSQL refuses much larger offsets. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(35)
  .startsWith('20', 'must be in the years 2000 to 2099')
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'must end with Z or an offset under 15 hours');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
