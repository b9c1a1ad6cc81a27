import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql, type Expression } from 'kysely';
import type { Pool } from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from './httpErrors';

const WINDOW_SEC = 600;

/** Some proxies forward a client as `192.0.2.1:5000` or `[2001:db8::1]:5000`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)]):\d+$/;

/** An IPv6 client can use any address of its /64 network, so the network is the client. */
function getClientKey({ ip }: FastifyRequest): string {
  const address = ipaddr.process(ip.replace(ADDRESS_WITH_PORT, '$1$2'));
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function createLimitError({ msBeforeNext }: RateLimiterRes): HttpError {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const message = `Too many wrong attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  return new HttpError(429, message, { 'Retry-After': retryAfterSec });
}

/** Counts each client's wrong guesses in PostgreSQL, so that all server processes share them. */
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
  return {
    async assertBelowLimit(request: FastifyRequest): Promise<void> {
      const usage = await limiter.get(getClientKey(request));
      if (usage?.remainingPoints === 0) throw createLimitError(usage);
    },
    /** The check of `assertBelowLimit` as part of another statement, which saves a round trip. */
    buildBelowLimitCondition(request: FastifyRequest): Expression<boolean> {
      const key = limiter.getKey(getClientKey(request));
      return sql`not exists (
        select from rate_limits
        where key = ${key} and points >= ${maxFailureCount} and expire > ${Date.now()}
      )`;
    },
    /** Throws when this failure is over the limit. */
    async addFailure(request: FastifyRequest): Promise<void> {
      const usage = await limiter.penalty(getClientKey(request));
      if (usage.consumedPoints > maxFailureCount) throw createLimitError(usage);
    },
    async removeFailure(request: FastifyRequest): Promise<void> {
      await limiter.reward(getClientKey(request));
    },
  };
}

export type FailureLimiter = ReturnType<typeof createFailureLimiter>;
