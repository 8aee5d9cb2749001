import {once} from 'node:events';
import {createApp} from './app.ts';
import {apiConfigSchema, loadConfig} from './config.ts';
import {createPool} from './db/pool.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {createSignInCodes} from './modules/auth/signInCodes.ts';

/** Node's default of 5 minutes would cut off a 20 MB upload below 70 kB/s. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

const config = loadConfig(apiConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
const jwtSecret = config.JWT_SECRET;
const signInCodes = createSignInCodes({pool, mailer, jwtSecret});

const app = createApp({
  pool,
  mailer,
  signInCodes,
  logger,
  jwtSecret,
  trustedProxyCount: config.TRUSTED_PROXY_COUNT,
});
const server = app.listen(config.PORT, config.HOST);
server.requestTimeout = REQUEST_TIMEOUT_MS;
await once(server, 'listening');
logger.info({address: server.address()}, 'API server is listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('draining requests');
// close() leaves a busy keep-alive connection open, on which a proxy could send requests indefinitely.
server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
await once(server.close(), 'close');
await pool.end();
