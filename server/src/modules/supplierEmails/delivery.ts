import {setTimeout as sleep} from 'node:timers/promises';
import type {PoolClient} from 'pg';
import type {BusinessScope} from '../../http/access.ts';
import {ApiError} from '../../http/errors.ts';
import {createMailBody} from '../../mail/mailBody.ts';
import {MailOutcomeUnknownError} from '../../mail/mailer.ts';
import {findStoredResult, runBusinessWrite, runWithBusinessLock} from '../businesses/businessWrite.ts';
import {
  countRecentEmailAttempts,
  deleteEmailAttempt,
  finishEmailAttempt,
  insertEmailAttempt,
  selectEmailAttempt,
} from './queries.ts';

export const MAX_DAILY_EMAIL_COUNT = 100;
/** An attempt with no outcome after this time counts as interrupted. */
const ATTEMPT_TIMEOUT_MS = 12_000;
const POLL_INTERVAL_MS = 100;

interface SupplierEmail {
  to: string | null;
  subject: string;
  text: string;
}

interface DeliverySteps<Result> {
  /** The order that the email holds, for isOrderEmailPending. */
  orderId?: string;
  /** Validates the request and composes the email, under the business's lock. */
  composeEmail(client: PoolClient): Promise<SupplierEmail>;
  /** Runs after SMTP has accepted the email. Its result is what a replay returns. */
  recordDelivery(client: PoolClient): Promise<Result>;
}

/** `email` is null when an earlier request with this Idempotency-Key has already sent it. */
interface Claim {
  attemptId: string;
  email: (SupplierEmail & {to: string}) | null;
}

/** Returns null while another request with this Idempotency-Key is still waiting for SMTP. */
function claimAttempt(scope: BusinessScope, steps: DeliverySteps<unknown>): Promise<Claim | null> {
  return runWithBusinessLock(scope, async (client, business) => {
    const key = {
      businessId: business.id,
      userId: scope.user.id,
      idempotencyKey: scope.idempotency?.key ?? null,
    };
    // Refuses the key of another request before anything is sent.
    await findStoredResult(client, scope);
    const attempt = await selectEmailAttempt(client, key);
    if (attempt?.isAccepted) return {attemptId: attempt.id, email: null};
    if (attempt && attempt.ageMs < ATTEMPT_TIMEOUT_MS) return null;
    if (attempt)
      throw new ApiError(
        'email_outcome_unknown',
        `email attempt ${attempt.id} has no outcome after ${ATTEMPT_TIMEOUT_MS} ms`,
      );

    const {to, subject, text} = await steps.composeEmail(client);
    if (to === null) throw new ApiError('supplier_has_no_email', 'supplier.email is null');
    if ((await countRecentEmailAttempts(client, business.id)) >= MAX_DAILY_EMAIL_COUNT) {
      throw new ApiError(
        'email_limit_reached',
        `business has sent ${MAX_DAILY_EMAIL_COUNT} emails in 24 hours`,
      );
    }
    return {attemptId: await insertEmailAttempt(client, key, steps.orderId), email: {to, subject, text}};
  });
}

async function sendClaimedEmail(
  {pool, mailer, business, user}: BusinessScope,
  {attemptId, email}: Claim,
): Promise<void> {
  if (!email) return;
  try {
    await mailer.sendMail({
      ...email,
      ...createMailBody(email.text),
      senderName: business.name,
      replyTo: user.email,
    });
  } catch (cause) {
    if (cause instanceof MailOutcomeUnknownError) {
      await finishEmailAttempt(pool, business.id, {id: attemptId, isAccepted: false});
      throw new ApiError('email_outcome_unknown', `SMTP server did not reply to email attempt ${attemptId}`, {
        cause,
      });
    }
    await deleteEmailAttempt(pool, business.id, attemptId);
    throw new ApiError('email_refused', `SMTP server did not accept email attempt ${attemptId}`, {cause});
  }
}

/** Sends an email in the business's name, at most once for each Idempotency-Key. No lock is held during SMTP. */
export async function deliverSupplierEmail<Result>(
  scope: BusinessScope,
  steps: DeliverySteps<Result>,
): Promise<Result> {
  let claim = await claimAttempt(scope, steps);
  while (claim === null) {
    await sleep(POLL_INTERVAL_MS);
    claim = await claimAttempt(scope, steps);
  }
  await sendClaimedEmail(scope, claim);
  const {attemptId} = claim;
  return runBusinessWrite(scope, async (client, business) => {
    await finishEmailAttempt(client, business.id, {id: attemptId, isAccepted: true});
    return steps.recordDelivery(client);
  });
}
