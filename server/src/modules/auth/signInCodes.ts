import {randomInt} from 'node:crypto';
import type {Pool} from 'pg';
import {ApiError} from '../../http/errors.ts';
import {consumeRateLimit, getAddressSubject, type RateLimit} from '../../http/rateLimit.ts';
import {createMailBody} from '../../mail/mailBody.ts';
import type {Mailer, MailMessage} from '../../mail/mailer.ts';
import {deleteSignInCode, incrementAttemptCount, upsertSignInCode} from './queries.ts';
import {createSignature} from './tokens.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT: RateLimit = {name: 'codes-per-email', maxCount: 5, windowSeconds: 15 * 60};
const IP_RATE_LIMIT: RateLimit = {name: 'codes-per-ip', maxCount: 60, windowSeconds: 60 * 60};

export interface SignInCodes {
  sendCode(email: string, ipAddress: string): Promise<void>;
  /** Returns true once for the address's latest code, and false for any other. */
  consumeCode(email: string, code: string): Promise<boolean>;
}

function composeCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Pricelark code`,
    ...createMailBody(
      `Your Pricelark sign-in code is ${code}\n\n` +
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    ),
  };
}

export function createSignInCodes({
  pool,
  mailer,
  jwtSecret,
}: {
  pool: Pool;
  mailer: Mailer;
  jwtSecret: string;
}): SignInCodes {
  // The hash is keyed: an unkeyed hash of 6 digits can be reversed from a copy of the database.
  const hashCode = (email: string, code: string): string =>
    createSignature(jwtSecret, 'sign-in-code', `${email} ${code}`);
  return {
    async sendCode(email, ipAddress) {
      await consumeRateLimit(pool, IP_RATE_LIMIT, getAddressSubject(ipAddress));
      await consumeRateLimit(pool, EMAIL_RATE_LIMIT, email);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await upsertSignInCode(pool, {
        email,
        codeHash: hashCode(email, code),
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
      });
      await mailer.sendMail(composeCodeMessage(email, code)).catch((cause: unknown) => {
        throw new ApiError('mail_unavailable', 'SMTP server did not accept the sign-in code', {cause});
      });
    },
    async consumeCode(email, code) {
      const hasAttemptLeft = await incrementAttemptCount(pool, email, MAX_ATTEMPT_COUNT);
      return hasAttemptLeft && deleteSignInCode(pool, email, hashCode(email, code));
    },
  };
}
