import type { Pool } from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import { createBatchedLookup } from './database/batchedLookup';
import { HttpError } from './httpErrors';

const WINDOW_SEC = 600;

function createLimitError({ msBeforeNext }: RateLimiterRes): HttpError {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const message = `Too many wrong attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  return new HttpError(429, message, { 'Retry-After': retryAfterSec });
}

/** Counts failed attempts by key in PostgreSQL, so that all server processes share the counts. */
export function createFailureLimiter(pool: Pool, name: string, maxFailureCount: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxFailureCount,
    duration: WINDOW_SEC,
  });
  const findCounter = createBatchedLookup<{ key: string }>(pool, {
    name: 'find_counters',
    selectSql: 'select key from rate_limits',
    keyColumn: 'key',
  });
  return {
    async assertBelowLimit(key: string): Promise<void> {
      // Most keys have no failure on record, and `limiter.get` would cost each a query of its own.
      if ((await findCounter(limiter.getKey(key))) === undefined) return;
      const usage = await limiter.get(key);
      if (usage?.remainingPoints === 0) throw createLimitError(usage);
    },
    /** Throws when this failure is over the limit. */
    async addFailure(key: string): Promise<void> {
      const usage = await limiter.penalty(key);
      if (usage.consumedPoints > maxFailureCount) throw createLimitError(usage);
    },
    async removeFailure(key: string): Promise<void> {
      await limiter.reward(key);
    },
  };
}
