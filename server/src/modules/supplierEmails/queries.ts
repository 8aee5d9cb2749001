import {queryOptionalRow, queryRow, type Database} from '../../db/query.ts';

const PENDING_EMAIL_LIFETIME = '60 seconds';

export interface AttemptKey {
  businessId: string;
  userId: string;
  idempotencyKey: string | null;
}

export interface EmailAttempt {
  id: string;
  isAccepted: boolean;
  ageMs: number;
}

/** Finds nothing when idempotencyKey is null. */
export function selectEmailAttempt(
  db: Database,
  {businessId, userId, idempotencyKey}: AttemptKey,
): Promise<EmailAttempt | null> {
  return queryOptionalRow(
    db,
    `SELECT id, is_accepted, (extract(epoch FROM clock_timestamp() - created_at) * 1000)::float8 AS age_ms
     FROM email_attempts WHERE business_id = $1 AND user_id = $2 AND idempotency_key = $3`,
    [businessId, userId, idempotencyKey],
  );
}

export async function countRecentEmailAttempts(db: Database, businessId: string): Promise<number> {
  const {attemptCount} = await queryRow<{attemptCount: number}>(
    db,
    `SELECT count(*)::int AS attempt_count FROM email_attempts
     WHERE business_id = $1 AND created_at > now() - interval '24 hours'`,
    [businessId],
  );
  return attemptCount;
}

/** Returns the attempt's id. */
export async function insertEmailAttempt(
  db: Database,
  {businessId, userId, idempotencyKey}: AttemptKey,
  orderId?: string,
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO email_attempts (business_id, user_id, idempotency_key, pending_order_id)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [businessId, userId, idempotencyKey, orderId],
  );
  return id;
}

/** An attempt whose process died stops counting after PENDING_EMAIL_LIFETIME. */
export async function isOrderEmailPending(
  db: Database,
  businessId: string,
  orderId: string,
): Promise<boolean> {
  const {rowCount} = await db.query(
    'SELECT FROM email_attempts WHERE business_id = $1 AND pending_order_id = $2 AND created_at > now() - $3::interval',
    [businessId, orderId, PENDING_EMAIL_LIFETIME],
  );
  return Boolean(rowCount);
}

/** isAccepted is false for an unknown outcome. */
export async function finishEmailAttempt(
  db: Database,
  businessId: string,
  {id, isAccepted}: Pick<EmailAttempt, 'id' | 'isAccepted'>,
): Promise<void> {
  await db.query(
    'UPDATE email_attempts SET is_accepted = $3, pending_order_id = NULL WHERE business_id = $1 AND id = $2',
    [businessId, id, isAccepted],
  );
}

export async function deleteEmailAttempt(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('DELETE FROM email_attempts WHERE business_id = $1 AND id = $2', [businessId, id]);
}
