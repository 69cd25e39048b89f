import fc from 'fast-check';

import { ApiError } from '@/api/src/http/errors';
import { commitSchema, fileNameSchema, parseInput } from '@/api/src/http/requestSchemas';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { buildCommit } from './support/BackupClient';

it('decodes any base64 document to its original bytes', () => {
  const property = fc.property(fc.uint8Array({ minLength: 1 }), (bytes) => {
    const commit = buildCommit({ encryptedDocument: Buffer.from(bytes).toString('base64') });

    expect(parseInput(commitSchema, commit, 'body').encryptedDocument).toEqual(Buffer.from(bytes));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('rejects arbitrary JSON with an ApiError', () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    expect(() => parseInput(commitSchema, value, 'body')).toThrow(ApiError);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('accepts <uuid>.jpg only with no prefix and no suffix', () => {
  const affix = fc.string({ unit: 'binary-ascii', maxLength: 2 });
  const property = fc.property(affix, fc.uuid(), affix, (prefix, uuid, suffix) => {
    const { success } = fileNameSchema.safeParse(`${prefix}${uuid}.jpg${suffix}`);

    expect(success).toBe(prefix === '' && suffix === '');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
