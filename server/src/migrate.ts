import {databaseConfigSchema, loadConfig} from './config.ts';
import {applyMigrations} from './db/migrations.ts';
import {createPool} from './db/pool.ts';
import {createLogger} from './logger.ts';

const config = loadConfig(databaseConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);

logger.info({migrations: await applyMigrations(pool)}, 'database is up to date');
await pool.end();
