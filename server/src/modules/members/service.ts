import type {BusinessScope, UserScope} from '../../http/access.ts';
import {ApiError, requireRecord} from '../../http/errors.ts';
import {consumeRateLimit, type RateLimit} from '../../http/rateLimit.ts';
import {createMailBody} from '../../mail/mailBody.ts';
import type {MailMessage} from '../../mail/mailer.ts';
import {runBusinessWrite} from '../businesses/businessWrite.ts';
import {
  deleteInvitation,
  deleteMembership,
  insertMembership,
  selectMembershipById,
  updateInvitationUser,
} from './queries.ts';
import type {Membership} from './schemas.ts';

const INVITATION_RATE_LIMIT: RateLimit = {
  name: 'invitations-per-user',
  maxCount: 50,
  windowSeconds: 24 * 60 * 60,
};

function composeInvitationMessage({business, user}: BusinessScope, email: string): MailMessage {
  return {
    to: email,
    replyTo: user.email,
    subject: `Join ${business.name} on Pricelark`,
    ...createMailBody(
      `${user.email} has invited you to join ${business.name} on Pricelark, to scan invoices and send orders.\n\n` +
        `Open the Pricelark app and sign in with ${email} to accept or decline.`,
    ),
  };
}

/** The email is sent before COMMIT, so an invitation exists only if its email was accepted. */
export async function inviteMember(scope: BusinessScope, email: string): Promise<Membership> {
  await consumeRateLimit(scope.pool, INVITATION_RATE_LIMIT, scope.user.id);
  return runBusinessWrite(scope, async (client, business) => {
    const membership = await insertMembership(client, business.id, {userId: null, email, role: 'staff'});
    if (!membership) throw new ApiError('already_member', `email ${email} is already a member or invited`);
    await scope.mailer.sendMail(composeInvitationMessage(scope, email)).catch((cause: unknown) => {
      throw new ApiError(
        'email_refused',
        `SMTP server did not accept the invitation to business ${business.id}`,
        {cause},
      );
    });
    return membership;
  });
}

export function removeMember(scope: BusinessScope, id: string): Promise<void> {
  return runBusinessWrite(scope, async (client, business) => {
    const membership = requireRecord(await selectMembershipById(client, business.id, id), 'membership', id);
    if (membership.role === 'owner')
      throw new ApiError('owner_not_removable', `membership ${id} has role owner`);
    await deleteMembership(client, business.id, id);
  });
}

export async function acceptInvitation({pool, user}: UserScope, id: string): Promise<Membership> {
  return requireRecord(await updateInvitationUser(pool, id, user), 'invitation', id);
}

export async function declineInvitation({pool, user}: UserScope, id: string): Promise<void> {
  requireRecord(await deleteInvitation(pool, id, user.email), 'invitation', id);
}
