import { Router } from 'express';

import { generateBackupId } from '../backupId';
import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { createAuthenticator } from './authentication';
import { ApiError, createNotFoundError } from './errors';
import { createRateLimits, getClientAddress } from './rateLimits';
import { createBinaryReader, createJsonReader, createTooLargeError } from './requestBody';
import { commitSchema, fileContentSchema, fileNameSchema, parseInput } from './requestSchemas';

// Space in a commit's body for everything but the document: about 195,000 file names.
const MAX_COMMIT_METADATA_BYTES = 8 * 1024 ** 2;

export function createBackupRoutes(storage: Storage, limits: Limits): Router {
  const { repository } = storage;
  const rateLimits = createRateLimits(storage, limits);
  const { authenticate, registerVerifier } = createAuthenticator(repository, rateLimits);
  const maxBase64Bytes = Math.ceil(limits.maxDocumentBytes / 3) * 4;
  const readCommitBody = createJsonReader(maxBase64Bytes + MAX_COMMIT_METADATA_BYTES);
  const readFileBody = createBinaryReader(limits.maxFileBytes);
  const router = Router();

  function createQuotaError() {
    return new ApiError('quota_exceeded', `Backup exceeds ${limits.maxBackupBytes} bytes`);
  }

  router.post('/backups', async (request, response) => {
    await rateLimits.consumeNewId(getClientAddress(request));
    let backupId = generateBackupId();
    while (!(await repository.createBackup(backupId))) backupId = generateBackupId();
    response.status(201).json({ backupId });
  });

  router.put('/backups/:backupId/verifier', async (request, response) => {
    await registerVerifier(request);
    response.status(204).end();
  });

  router.get('/backups/:backupId/files', async (request, response) => {
    const listing = await repository.listFiles(await authenticate(request));
    if (!listing) throw createNotFoundError();
    response.json(listing);
  });

  router.put('/backups/:backupId/files/:fileName', async (request, response) => {
    const backupId = await authenticate(request);
    const fileName = parseInput(fileNameSchema, request.params.fileName, 'fileName');
    const content = parseInput(fileContentSchema, await readFileBody(request, response), 'body');
    const result = await repository.storeFile(backupId, fileName, content, limits.maxBackupBytes);
    if (result === 'backupNotFound') throw createNotFoundError();
    if (result === 'quotaExceeded') throw createQuotaError();
    response.status(204).end();
  });

  router.get('/backups/:backupId/files/:fileName', async (request, response) => {
    const backupId = await authenticate(request);
    const fileName = parseInput(fileNameSchema, request.params.fileName, 'fileName');
    const content = await repository.getFile(backupId, fileName);
    if (!content) throw new ApiError('file_not_found', `File ${fileName} does not exist`);
    response.type('application/octet-stream').send(content);
  });

  router.put('/backups/:backupId', async (request, response) => {
    const backupId = await authenticate(request);
    const commit = parseInput(commitSchema, await readCommitBody(request, response), 'body');
    if (commit.encryptedDocument.length > limits.maxDocumentBytes) {
      throw createTooLargeError('encryptedDocument', limits.maxDocumentBytes);
    }
    const result = await repository.commitRevision(backupId, commit, limits.maxBackupBytes);
    switch (result.status) {
      case 'backupNotFound':
        throw createNotFoundError();
      case 'conflict':
        throw new ApiError('revision_conflict', 'baseRevisionId is not the current revision');
      case 'filesMissing':
        throw new ApiError('files_missing', 'fileNames lists a file that is not stored');
      case 'quotaExceeded':
        throw createQuotaError();
      case 'committed':
        response.json({ sizeBytes: result.sizeBytes });
    }
  });

  router.get('/backups/:backupId', async (request, response) => {
    const revision = await repository.getRevision(await authenticate(request));
    if (!revision) throw new ApiError('revision_not_found', 'Backup has no committed revision');
    const encryptedDocument = revision.encryptedDocument.toString('base64');
    response.json({ ...revision, encryptedDocument });
  });

  router.delete('/backups/:backupId', async (request, response) => {
    await repository.deleteBackup(await authenticate(request));
    response.status(204).end();
  });

  return router;
}
