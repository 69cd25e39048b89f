import { z } from 'zod';

import {
  BACKUP_SCHEMA_VERSION,
  type BackupDocument,
  backupDocumentSchema,
} from '@/types/backupDocument';

import type { Bytes } from '../files/fileStorage';
import type { BackupContext } from './backupContext';
import { BackupError } from './backupError';
import { type BackupKey, decryptObject, encryptObject, OBJECT_VERSION } from './encryption';

const DOCUMENT_OBJECT_NAME = 'document';

const newerDocumentSchema = z.object({ schemaVersion: z.int().gt(BACKUP_SCHEMA_VERSION) });

/** Returns the encrypted object in base64. */
export async function encryptDocument(
  context: BackupContext,
  key: BackupKey,
  document: BackupDocument,
): Promise<string> {
  const plaintext = new TextEncoder().encode(JSON.stringify(document));
  const encryptedObject = await encryptObject(context, key, DOCUMENT_OBJECT_NAME, plaintext);
  return context.backupServer.codec.encodeBase64(encryptedObject);
}

function parseDocument(json: string): BackupDocument {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new BackupError('damagedDocument', 'document is not JSON');
  }
  if (newerDocumentSchema.safeParse(value).success) {
    throw new BackupError('newerVersion', `schemaVersion exceeds ${BACKUP_SCHEMA_VERSION}`);
  }
  const { data, error } = backupDocumentSchema.safeParse(value);
  if (data) return data;
  throw new BackupError('damagedDocument', `Invalid field ${error.issues[0]?.path.join('.')}`);
}

export async function decryptDocument(
  { subtle, backupServer }: BackupContext,
  key: BackupKey,
  encryptedObject: Bytes,
): Promise<BackupDocument> {
  const [objectVersion = 0] = encryptedObject;
  if (objectVersion > OBJECT_VERSION) {
    throw new BackupError('newerVersion', `Object version exceeds ${OBJECT_VERSION}`);
  }
  const plaintext = await decryptObject(subtle, key, DOCUMENT_OBJECT_NAME, encryptedObject);
  if (!plaintext) throw new BackupError('damagedDocument', 'document failed authentication');
  return parseDocument(backupServer.codec.decodeUtf8(plaintext));
}
