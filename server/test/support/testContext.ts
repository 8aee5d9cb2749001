import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {afterAll, inject} from 'vitest';
import {cloneDatabase, dropDatabase, getDatabaseUrl} from '../../dev/localDatabase.ts';
import {startSmtpInbox} from '../../dev/smtpInbox.ts';
import {createApp} from '../../src/app.ts';
import {createPool} from '../../src/db/pool.ts';
import {createLogger} from '../../src/logger.ts';
import {createSmtpMailer} from '../../src/mail/mailer.ts';
import {createSignInCodes} from '../../src/modules/auth/signInCodes.ts';

// Vitest evaluates this module once for each test file, so each file has its own database, inbox and server.
export const databaseName = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
await cloneDatabase(inject('templateName'), databaseName);

export const databaseUrl = getDatabaseUrl(databaseName);
export const inbox = await startSmtpInbox();

const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
export const pool = createPool(databaseUrl, logger);
const mailer = createSmtpMailer(inbox.smtpUrl, 'mail@pricelark.example');
const jwtSecret = randomBytes(32).toString('hex');
const signInCodes = createSignInCodes({pool, mailer, jwtSecret});

export const dependencies = {pool, mailer, signInCodes, logger, jwtSecret, trustedProxyCount: 1};
export const server = createApp(dependencies).listen(0, '127.0.0.1');
await once(server, 'listening');

afterAll(async () => {
  server.close();
  await inbox.close();
  await pool.end();
  await dropDatabase(databaseName);
});
