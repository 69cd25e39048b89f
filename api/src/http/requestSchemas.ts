import { z } from 'zod';

import { ApiError } from './errors';

const MAX_REPORTED_ISSUES = 3;
const FILE_NAME_PATTERN = /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}\.jpg$/;

export const fileNameSchema = z.string().regex(FILE_NAME_PATTERN, 'expected <uuid>.jpg');

export const fileContentSchema = z.custom<Buffer>(
  (content) => Buffer.isBuffer(content) && content.length > 0,
  'expected at least 1 byte',
);

// Buffer.from() skips invalid characters, so a round trip is needed to detect them.
const base64Schema = z
  .string()
  .min(1)
  .transform((text, context) => {
    const bytes = Buffer.from(text, 'base64');
    if (bytes.toString('base64') !== text) context.addIssue('expected padded base64');
    return bytes;
  });

export const commitSchema = z.object({
  revisionId: z.guid(),
  baseRevisionId: z.guid().nullable(),
  encryptedDocument: base64Schema,
  fileNames: z.array(fileNameSchema),
});

/** Throws a 400 that names the first invalid fields of `input`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const messages = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${[inputName, ...issue.path].join('.')}: ${issue.message}`);
  throw new ApiError('invalid_request', messages.join('; '));
}
