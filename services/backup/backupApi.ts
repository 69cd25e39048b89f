import { z } from 'zod';

import { parseBackupId } from '@/utils/backupCredentials';

import type { Bytes } from '../files/fileStorage';
import type { BackupContext } from './backupContext';
import { BackupError } from './backupError';
import type { BackupServer } from './backupServer';
import { type BackupKey, deriveVerifier } from './encryption';
import { type HttpRequest, sendRequest } from './httpRequest';

const createdBackupSchema = z.object({
  backupId: z.string().refine((backupId) => parseBackupId(backupId) === backupId),
});
const fileListSchema = z.object({
  revisionId: z.string().nullable(),
  fileNames: z.array(z.string()),
});
const commitResultSchema = z.object({ sizeBytes: z.int() });
const revisionSchema = z.object({ revisionId: z.string(), encryptedDocument: z.string() });

interface Commit {
  revisionId: string;
  baseRevisionId: string | null;
  /** In base64. */
  encryptedDocument: string;
  fileNames: string[];
}

function parseResponse<Value>(
  server: BackupServer,
  schema: z.ZodType<Value>,
  body: ArrayBuffer,
): Value {
  try {
    return schema.parse(JSON.parse(server.codec.decodeUtf8(body)));
  } catch {
    throw new BackupError('serverError', 'The response body does not match its schema');
  }
}

export async function requestBackupId(server: BackupServer): Promise<string> {
  const body = await sendRequest(server, { method: 'POST', path: '/backups' });
  return parseResponse(server, createdBackupSchema, body).backupId;
}

/** The authenticated routes of one backup. Aborting `signal` cancels every request. */
export async function createBackupApi(
  { backupServer: server, subtle }: BackupContext,
  key: BackupKey,
  signal?: AbortSignal,
) {
  const verifier = await deriveVerifier(subtle, key);
  const sendAuthenticatedRequest = (
    method: HttpRequest['method'],
    path: string,
    body?: HttpRequest['body'],
  ) =>
    sendRequest(server, {
      method,
      path: `/backups/${key.backupId}${path}`,
      verifier,
      body,
      signal,
    });

  return {
    setVerifier: () => sendAuthenticatedRequest('PUT', '/verifier'),
    listFiles: async () =>
      parseResponse(server, fileListSchema, await sendAuthenticatedRequest('GET', '/files')),
    uploadFile: (fileName: string, bytes: Bytes) =>
      sendAuthenticatedRequest('PUT', `/files/${fileName}`, bytes),
    downloadFile: async (fileName: string) =>
      new Uint8Array(await sendAuthenticatedRequest('GET', `/files/${fileName}`)),
    commitRevision: async (commit: Commit) =>
      parseResponse(
        server,
        commitResultSchema,
        await sendAuthenticatedRequest('PUT', '', JSON.stringify(commit)),
      ),
    downloadRevision: async () =>
      parseResponse(server, revisionSchema, await sendAuthenticatedRequest('GET', '')),
    deleteBackup: () => sendAuthenticatedRequest('DELETE', ''),
  };
}

export type BackupApi = Awaited<ReturnType<typeof createBackupApi>>;
