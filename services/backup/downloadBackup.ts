import type { BackupDocument } from '@/types/backupDocument';
import { getDocumentFiles } from '@/utils/backupDocument';

import type { Bytes } from '../files/fileStorage';
import { type BackupApi, createBackupApi } from './backupApi';
import type { BackupContext, ProgressOptions } from './backupContext';
import { BackupError, hasFailure } from './backupError';
import { authenticateBackup, type Credentials } from './backupLifecycle';
import { decryptDocument } from './documentEncryption';
import { type BackupKey, decryptObject, OBJECT_OVERHEAD_BYTES } from './encryption';
import { processFiles } from './processFiles';

/** A decrypted and validated revision whose files are still on the server. */
export interface RemoteBackup {
  key: BackupKey;
  revisionId: string;
  document: BackupDocument;
  /** The encrypted size of the document and the entries' photos. */
  sizeBytes: number;
}

/** Changes nothing on the phone. */
export async function downloadDocument(
  context: BackupContext,
  credentials: Credentials,
  signal?: AbortSignal,
): Promise<RemoteBackup> {
  const { key, api, revisionId } = await authenticateBackup(context, credentials, signal);
  if (revisionId === null) throw new BackupError('neverCommitted', 'revisionId is null');
  const revision = await api.downloadRevision();
  const encryptedObject = context.backupServer.codec.decodeBase64(revision.encryptedDocument);
  const document = await decryptDocument(context, key, encryptedObject);
  const sizeBytes = document.entries
    .flatMap((entry) => entry.images)
    .reduce((sum, image) => sum + image.bytes + OBJECT_OVERHEAD_BYTES, encryptedObject.length);
  return { key, revisionId: revision.revisionId, document, sizeBytes };
}

/** Returns null when the server has lost the file although `revisionId` is still current. */
async function downloadObject(
  api: BackupApi,
  revisionId: string,
  fileName: string,
): Promise<Bytes | null> {
  try {
    return await api.downloadFile(fileName);
  } catch (error) {
    if (!hasFailure(error, 'notFound')) throw error;
    if ((await api.listFiles()).revisionId === revisionId) return null;
    throw new BackupError('revisionChanged', 'revisionId changed during the download');
  }
}

/**
 * Downloads into `staging` every file of `backup` that `images` lacks, and resumes an earlier
 * attempt. Returns the names of the files that are staged and of those that are damaged.
 */
export async function stageFiles(
  context: BackupContext,
  { key, revisionId, document }: RemoteBackup,
  { signal, onProgress }: ProgressOptions,
) {
  const { files } = context.storage;
  const api = await createBackupApi(context, key, signal);
  const expectedSizes = getDocumentFiles(document);
  const presentFileNames = new Set(await files.listFileNames('images'));
  const fileNames = [...expectedSizes.keys()].filter((name) => !presentFileNames.has(name));

  async function stageFile(fileName: string): Promise<boolean> {
    // A kill can truncate a staged file, so only one of the recorded size is reused.
    const stagedSize = await files.getFileSize('staging', fileName);
    if (stagedSize !== null && stagedSize === expectedSizes.get(fileName)) return true;
    const encryptedObject = await downloadObject(api, revisionId, fileName);
    const plaintext =
      encryptedObject && (await decryptObject(context.subtle, key, fileName, encryptedObject));
    if (plaintext) await files.writeFile('staging', fileName, new Uint8Array(plaintext));
    return plaintext !== null;
  }

  const damagedFileNames = await processFiles(fileNames, stageFile, onProgress);
  return {
    stagedFileNames: fileNames.filter((fileName) => !damagedFileNames.has(fileName)),
    damagedFileNames,
  };
}
