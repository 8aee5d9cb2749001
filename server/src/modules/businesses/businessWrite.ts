import type {PoolClient} from 'pg';
import {runInTransaction} from '../../db/transaction.ts';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError} from '../../http/errors.ts';
import {insertStoredResult, RESULT_LIFETIME_DAYS, selectStoredResult} from './idempotencyQueries.ts';
import {lockBusiness, selectBusinessForMember} from './queries.ts';
import type {Business} from './schemas.ts';

/** `business` is read after the lock is taken, so it can be newer than scope.business. */
type WriteCallback<Result> = (client: PoolClient, business: Business) => Promise<Result>;

/** Runs a transaction that holds the business's lock. Writes of one business therefore never interleave. */
export function runWithBusinessLock<Result>(
  scope: BusinessScope,
  callback: WriteCallback<Result>,
): Promise<Result> {
  return runInTransaction(scope.pool, async client => {
    await lockBusiness(client, scope.business.id);
    const business = await selectBusinessForMember(client, scope.business.id, scope.user.id);
    if (!business)
      throw new ApiError(
        'business_not_found',
        `business ${scope.business.id} or its membership was deleted during the request`,
      );
    return callback(client, business);
  });
}

/** Returns null for an unused Idempotency-Key. Throws for one of another request, or one whose result has expired. */
export async function findStoredResult<Result>(
  client: PoolClient,
  {idempotency, business, user}: BusinessScope,
): Promise<{result: Result} | null> {
  if (!idempotency) return null;
  const {key, requestTarget} = idempotency;
  const stored = await selectStoredResult<Result>(client, {
    ...idempotency,
    businessId: business.id,
    userId: user.id,
  });
  if (stored && stored.requestTarget !== requestTarget) {
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was first used for ${stored.requestTarget}`,
    );
  }
  if (stored?.isExpired) {
    throw new ApiError(
      'id_conflict',
      `Idempotency-Key ${key} took effect over ${RESULT_LIFETIME_DAYS} days ago`,
    );
  }
  return stored;
}

/**
 * Runs a write under the business's lock, at most once for each Idempotency-Key. The result, which must be JSON,
 * commits with the write; a replay returns it without calling `callback`.
 */
export function runBusinessWrite<Result>(
  scope: BusinessScope,
  callback: WriteCallback<Result>,
): Promise<Result> {
  return runWithBusinessLock(scope, async (client, business) => {
    const stored = await findStoredResult<Result>(client, scope);
    if (stored) return stored.result;
    const result = await callback(client, business);
    if (scope.idempotency) {
      await insertStoredResult(
        client,
        {...scope.idempotency, businessId: business.id, userId: scope.user.id},
        result,
      );
    }
    return result;
  });
}
