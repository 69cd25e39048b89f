import { createHash, timingSafeEqual } from 'node:crypto';

import type { Request } from 'express';

import { isBackupId } from '../backupId';
import { createKeyedMutex } from '../keyedMutex';
import type { BackupRepository } from '../storage';
import { createNotFoundError } from './errors';
import { getClientAddress, type RateLimits } from './rateLimits';

const AUTHORIZATION_PATTERN = /^Bearer ([0-9a-f]{64})$/i;

type BackupRequest = Request<{ backupId: string }>;
type VerifierHashLoader = (backupId: string, verifierHash: Buffer) => Promise<Buffer | null>;

function hashVerifier(request: BackupRequest): Buffer | null {
  const verifier = request.get('Authorization')?.match(AUTHORIZATION_PATTERN)?.[1];
  return verifier ? createHash('sha256').update(verifier, 'hex').digest() : null;
}

/** Each method returns the authenticated backup ID, or throws a 404 or a 429. */
export function createAuthenticator(repository: BackupRepository, rateLimits: RateLimits) {
  const runExclusive = createKeyedMutex();

  async function hasValidVerifier(request: BackupRequest, loadStoredHash: VerifierHashLoader) {
    const { backupId } = request.params;
    const verifierHash = hashVerifier(request);
    if (!verifierHash || !isBackupId(backupId)) return false;
    const storedHash = await loadStoredHash(backupId, verifierHash);
    return storedHash !== null && timingSafeEqual(storedHash, verifierHash);
  }

  async function verifyRequest(request: BackupRequest, loadStoredHash: VerifierHashLoader) {
    const { backupId } = request.params;
    const address = getClientAddress(request);
    // Without the mutex, parallel attempts would all pass the check before any was recorded.
    await runExclusive(`${address}/${backupId}`, async () => {
      await rateLimits.checkFailures(address, backupId);
      if (await hasValidVerifier(request, loadStoredHash)) return;
      await rateLimits.recordFailure(address, backupId);
      throw createNotFoundError();
    });
    return backupId;
  }

  return {
    authenticate(request: BackupRequest) {
      return verifyRequest(request, (backupId) => repository.getVerifierHash(backupId));
    },

    /** Stores the request's verifier first, if the backup has none. */
    registerVerifier(request: BackupRequest) {
      return verifyRequest(request, async (backupId, verifierHash) => {
        await repository.setVerifierHash(backupId, verifierHash);
        return repository.getVerifierHash(backupId);
      });
    },
  };
}
