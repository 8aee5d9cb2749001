import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import type {User} from '../auth/queries.ts';
import type {Invitation, Membership} from './schemas.ts';

const MEMBERSHIP_COLUMNS = 'id, business_id, user_id, role, email, invited_at';

export function selectMemberships(db: Database, businessId: string): Promise<Membership[]> {
  return queryRows(
    db,
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE business_id = $1 ORDER BY invited_at, id`,
    [businessId],
  );
}

export function selectMembershipById(
  db: Database,
  businessId: string,
  id: string,
): Promise<Membership | null> {
  return queryOptionalRow(
    db,
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE business_id = $1 AND id = $2`,
    [businessId, id],
  );
}

/** Returns null when the address is already a member or invited. */
export function insertMembership(
  db: Database,
  businessId: string,
  {userId, email, role}: Pick<Membership, 'userId' | 'email' | 'role'>,
): Promise<Membership | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO memberships (business_id, user_id, email, role) VALUES ($1, $2, $3, $4)
     ON CONFLICT (business_id, email) DO NOTHING RETURNING ${MEMBERSHIP_COLUMNS}`,
    [businessId, userId, email, role],
  );
}

export async function deleteMembership(db: Database, businessId: string, id: string): Promise<void> {
  await db.query('DELETE FROM memberships WHERE business_id = $1 AND id = $2', [businessId, id]);
}

export async function deleteMembershipsByEmail(db: Database, email: string): Promise<void> {
  await db.query('DELETE FROM memberships WHERE email = $1', [email]);
}

export function selectInvitationsByEmail(db: Database, email: string): Promise<Invitation[]> {
  return queryRows(
    db,
    `SELECT invitation.id, b.name AS business_name, owner.email AS owner_email, invitation.invited_at
     FROM memberships invitation
     JOIN businesses b ON b.id = invitation.business_id
     JOIN memberships owner ON owner.business_id = b.id AND owner.role = 'owner'
     WHERE invitation.email = $1 AND invitation.user_id IS NULL
     ORDER BY invitation.invited_at, invitation.id`,
    [email],
  );
}

/** Returns null unless the invitation is addressed to the user. */
export function updateInvitationUser(db: Database, id: string, user: User): Promise<Membership | null> {
  return queryOptionalRow(
    db,
    `UPDATE memberships SET user_id = $2 WHERE id = $1 AND email = $3 RETURNING ${MEMBERSHIP_COLUMNS}`,
    [id, user.id, user.email],
  );
}

/** Returns null unless the invitation is open and addressed to `email`. */
export function deleteInvitation(db: Database, id: string, email: string): Promise<Membership | null> {
  return queryOptionalRow(
    db,
    `DELETE FROM memberships WHERE id = $1 AND email = $2 AND user_id IS NULL RETURNING ${MEMBERSHIP_COLUMNS}`,
    [id, email],
  );
}
