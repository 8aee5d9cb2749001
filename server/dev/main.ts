import {once} from 'node:events';
import {parseArgs} from 'node:util';
import cors from 'cors';
import express from 'express';
import {createApp} from '../src/app.ts';
import {loadEnvironmentFile} from '../src/config.ts';
import {createPool} from '../src/db/pool.ts';
import {createExtractor} from '../src/extraction/createExtractor.ts';
import {startWorker} from '../src/modules/extractionJobs/startWorker.ts';
import {createLogger} from '../src/logger.ts';
import {createSmtpMailer} from '../src/mail/mailer.ts';
import {createSignInCodes} from '../src/modules/auth/signInCodes.ts';
import {seedDemoAccount} from './demo/seedDemoAccount.ts';
import {createInboxApp} from './inboxApp.ts';
import {dropDatabase, getDatabaseUrl, prepareDatabase} from './localDatabase.ts';
import {startSmtpInbox} from './smtpInbox.ts';
import {createStubExtractor} from './stubExtractor.ts';
import {addTestLogins, DEMO_EMAIL, EMPTY_EMAIL} from './testLogins.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
/** Fixed, so that a restart signs nobody out. */
const DEVELOPMENT_JWT_SECRET = 'pricelark-development-only-secret';

const {values: flags} = parseArgs({
  options: {
    reset: {type: 'boolean'},
    'no-demo': {type: 'boolean'},
    'stub-extractor': {type: 'boolean'},
    'fail-extraction': {type: 'boolean'},
  },
});
loadEnvironmentFile();
const {
  HOST = '127.0.0.1',
  PORT = '3000',
  INBOX_PORT = '3001',
  DEV_DATABASE_NAME = 'pricelark_dev',
  LOG_LEVEL = 'warn',
} = process.env;

try {
  if (flags.reset) await dropDatabase(DEV_DATABASE_NAME);
  await prepareDatabase(DEV_DATABASE_NAME);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const logger = createLogger(LOG_LEVEL);
const pool = createPool(getDatabaseUrl(DEV_DATABASE_NAME), logger);
const inbox = await startSmtpInbox();
const mailer = createSmtpMailer(inbox.smtpUrl, 'mail@pricelark.example');
const jwtSecret = DEVELOPMENT_JWT_SECRET;
const signInCodes = addTestLogins(createSignInCodes({pool, mailer, jwtSecret}));
const dependencies = {pool, mailer, signInCodes, logger, jwtSecret, trustedProxyCount: 1};

const shouldFail = flags['fail-extraction'] ?? false;
const extractor =
  flags['stub-extractor'] || shouldFail
    ? createStubExtractor({shouldFail})
    : createExtractor(error => logger.error({err: error}, 'extraction failed'));
const worker = await startWorker({pool, extractor, logger});
if (!flags['no-demo']) await seedDemoAccount(dependencies);

// Only the browser preview needs CORS; a phone does not.
const previewCors = cors({origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'], maxAge: 600});
const apiServer = express().use(previewCors, createApp(dependencies)).listen(Number(PORT), HOST);
const inboxServer = createInboxApp(inbox).listen(Number(INBOX_PORT), '127.0.0.1');
await Promise.all([once(apiServer, 'listening'), once(inboxServer, 'listening')]);
console.log(`API          http://${HOST}:${PORT}
Mail inbox   http://127.0.0.1:${INBOX_PORT}
Test logins  ${DEMO_EMAIL} (a year of invoices) and ${EMPTY_EMAIL}, with any 6 digits as the code`);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await worker.stop();
await extractor.close();
process.exit(0);
