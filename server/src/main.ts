import {once} from 'node:events';
import {createApp} from './app.ts';
import {apiConfigSchema, loadConfig} from './config.ts';
import {createPool} from './db/pool.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {createSignInCodes} from './modules/auth/signInCodes.ts';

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
await once(server, 'listening');
logger.info({address: server.address()}, 'API server is listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('draining requests');
await once(server.close(), 'close');
await pool.end();
