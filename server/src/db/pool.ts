import os from 'node:os';
import pg from 'pg';
import type {Logger} from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns `date` as YYYY-MM-DD and `timestamptz` as ISO 8601, which are the API's formats. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, text => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  return types;
}

export function createPool(databaseUrl: string, logger: Logger, size = 10): pg.Pool {
  // pg takes its default user from USER, which service managers and containers leave unset.
  pg.defaults.user ??= os.userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation adds about 1 s to queries whose estimated cost is high and whose run time is short.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // Without both listeners, a dropped connection raises an unhandled 'error' event and ends the process.
  pool.on('error', error => logger.debug({err: error}, 'idle database connection was removed from the pool'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'database connection failed'));
  });
  return pool;
}
