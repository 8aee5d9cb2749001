import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Mailer} from './mail/mailer.ts';
import type {SignInCodes} from './modules/auth/signInCodes.ts';

/** Everything outside the process that the API uses. An entry point constructs it. */
export interface Dependencies {
  pool: Pool;
  mailer: Mailer;
  signInCodes: SignInCodes;
  logger: Logger;
  jwtSecret: string;
  trustedProxyCount: number;
}
