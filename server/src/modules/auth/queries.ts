import {queryOptionalRow, queryRow, type Database} from '../../db/query.ts';
import type {Session} from './tokens.ts';

/** A session ends after this interval without a refresh. */
const SESSION_LIFETIME = '180 days';

export interface User {
  id: string;
  email: string;
}

export async function upsertSignInCode(
  db: Database,
  {email, codeHash, lifetimeMinutes}: {email: string; codeHash: string; lifetimeMinutes: number},
): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, lifetimeMinutes],
  );
}

/** Counts an attempt on the address's unexpired code. Returns false when there is none, or no attempt is left. */
export async function incrementAttemptCount(
  db: Database,
  email: string,
  maxAttemptCount: number,
): Promise<boolean> {
  const {rowCount} = await db.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $2`,
    [email, maxAttemptCount],
  );
  return rowCount === 1;
}

/** Returns false when codeHash does not match. */
export async function deleteSignInCode(db: Database, email: string, codeHash: string): Promise<boolean> {
  const {rowCount} = await db.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
    email,
    codeHash,
  ]);
  return rowCount === 1;
}

export function upsertUser(db: Database, email: string): Promise<User> {
  return queryRow(
    db,
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, email',
    [email],
  );
}

export function selectUserBySession(db: Database, sessionId: string): Promise<User | null> {
  return queryOptionalRow(
    db,
    'SELECT users.id, users.email FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1',
    [sessionId],
  );
}

export async function deleteUser(db: Database, {id, email}: User): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await db.query('DELETE FROM users WHERE id = $1', [id]);
}

export function insertSession(db: Database, userId: string): Promise<Session> {
  return queryRow(
    db,
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + $2::interval) RETURNING id, user_id, generation',
    [userId, SESSION_LIFETIME],
  );
}

/** Advances the session past `generation`, unless it is already further. Returns null for an ended session. */
export function advanceSession(db: Database, sessionId: string, generation: number): Promise<Session | null> {
  return queryOptionalRow(
    db,
    `UPDATE sessions SET generation = greatest(generation, $2 + 1), expires_at = now() + $3::interval
     WHERE id = $1 AND expires_at > now()
     RETURNING id, user_id, generation`,
    [sessionId, generation, SESSION_LIFETIME],
  );
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredAuthRows(db: Database): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await db.query('DELETE FROM sessions WHERE expires_at < now()');
  await db.query('DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000');
}
