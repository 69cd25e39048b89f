import { createHash } from 'node:crypto';

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { ApiError } from './errors';

const FAILURE_WINDOW_SECONDS = 15 * 60;
const NEW_ID_WINDOW_SECONDS = 60 * 60;
const IPV6_PREFIX_BYTES = 8;

/** Returns the IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

/** Bounds the key's length, whatever the request contained. */
function createKey(...parts: string[]): string {
  return createHash('sha256').update(parts.join('/')).digest('base64url');
}

function createRateLimitError(counters: RateLimiterRes[]): ApiError {
  const delayMs = Math.max(...counters.map((counter) => counter.msBeforeNext));
  const retryAfter = String(Math.max(1, Math.ceil(delayMs / 1000)));
  return new ApiError('rate_limited', 'Too many attempts', { 'Retry-After': retryAfter });
}

export function createRateLimits(storage: Storage, limits: Limits) {
  const backupFailureLimiter = storage.createRateLimiter({
    keyPrefix: 'backup-failures',
    points: limits.maxFailuresPerBackup,
    duration: FAILURE_WINDOW_SECONDS,
  });
  const addressFailureLimiter = storage.createRateLimiter({
    keyPrefix: 'address-failures',
    points: limits.maxFailuresPerAddress,
    duration: FAILURE_WINDOW_SECONDS,
  });
  const newIdLimiter = storage.createRateLimiter({
    keyPrefix: 'new-ids',
    points: limits.maxNewIdsPerAddress,
    duration: NEW_ID_WINDOW_SECONDS,
  });

  function getFailureCounters(address: string, backupId: string): [RateLimiterAbstract, string][] {
    return [
      [backupFailureLimiter, createKey(address, backupId)],
      [addressFailureLimiter, createKey(address)],
    ];
  }

  return {
    /** Throws a 429 when either failure limit has been reached. */
    async checkFailures(address: string, backupId: string) {
      const counters = await Promise.all(
        getFailureCounters(address, backupId).map(([limiter, key]) => limiter.get(key)),
      );
      const exhaustedCounters = counters
        .filter((counter) => counter !== null)
        .filter((counter) => counter.remainingPoints === 0 && counter.msBeforeNext > 0);
      if (exhaustedCounters.length > 0) throw createRateLimitError(exhaustedCounters);
    },

    async recordFailure(address: string, backupId: string) {
      await Promise.all(
        getFailureCounters(address, backupId).map(([limiter, key]) => limiter.penalty(key)),
      );
    },

    /** Throws a 429 when `address` has used up its new IDs. */
    async consumeNewId(address: string) {
      const counter = await newIdLimiter.penalty(createKey(address));
      if (counter.consumedPoints > newIdLimiter.points) throw createRateLimitError([counter]);
    },
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
