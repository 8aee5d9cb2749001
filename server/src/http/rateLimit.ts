import {createHash} from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** The subject of a limit by IP address. An IPv6 client can use any address of its /64 prefix, so that counts as one. */
export function getAddressSubject(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join(':')}/64` : address.toString();
}

/**
 * Counts one use of `subject` in PostgreSQL, so that the limit holds across API servers.
 * Throws rate_limited past the limit. Only a hash of `subject` is stored.
 */
export async function consumeRateLimit(pool: Pool, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHash('sha256').update(subject).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `${limit.name} exceeds ${limit.maxCount} in ${limit.windowSeconds} s`,
      {
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      },
    );
  }
}
