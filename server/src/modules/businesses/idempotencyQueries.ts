import {queryOptionalRow, type Database} from '../../db/query.ts';

export interface IdempotencyKey {
  businessId: string;
  userId: string;
  key: string;
  requestTarget: string;
}

export function selectStoredResult<Result>(
  db: Database,
  {businessId, userId, key}: IdempotencyKey,
): Promise<{requestTarget: string; result: Result} | null> {
  return queryOptionalRow(
    db,
    'SELECT request_target, result FROM idempotency_keys WHERE business_id = $1 AND user_id = $2 AND key = $3',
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
