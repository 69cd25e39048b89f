import { z } from 'zod';

/** An ISO 8601 instant. Also accepts a space for the `T` and an offset without a colon. */
export const offsetTimestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }));

/** The same, converted to the UTC form that entries store. */
export const utcTimestampSchema = offsetTimestampSchema.transform((text) =>
  new Date(text).toISOString(),
);
