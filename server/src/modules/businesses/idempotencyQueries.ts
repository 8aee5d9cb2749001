import {queryOptionalRow, type Database} from '../../db/query.ts';

/** A result holds a copy of its record, which may since have been deleted. The key itself stays with the business. */
export const RESULT_LIFETIME_DAYS = 30;
const IS_EXPIRED = `created_at < now() - interval '${RESULT_LIFETIME_DAYS} days'`;

export interface IdempotencyKey {
  businessId: string;
  userId: string;
  key: string;
  requestTarget: string;
}

export function selectStoredResult<Result>(
  db: Database,
  {businessId, userId, key}: IdempotencyKey,
): Promise<{requestTarget: string; result: Result; isExpired: boolean} | null> {
  return queryOptionalRow(
    db,
    `SELECT request_target, result, ${IS_EXPIRED} AS is_expired FROM idempotency_keys
     WHERE business_id = $1 AND user_id = $2 AND key = $3`,
    [businessId, userId, key],
  );
}

export async function insertStoredResult(
  db: Database,
  {businessId, userId, key, requestTarget}: IdempotencyKey,
  result: unknown,
): Promise<void> {
  await db.query(
    'INSERT INTO idempotency_keys (business_id, user_id, key, request_target, result) VALUES ($1, $2, $3, $4, $5)',
    [businessId, userId, key, requestTarget, JSON.stringify(result)],
  );
}

export async function eraseExpiredResults(db: Database): Promise<void> {
  await db.query(`UPDATE idempotency_keys SET result = NULL WHERE result IS NOT NULL AND ${IS_EXPIRED}`);
}
