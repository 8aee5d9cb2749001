import os from 'node:os';
import pg from 'pg';
import {loadEnvironmentFile} from '../src/config.ts';
import {applyMigrations} from '../src/db/migrations.ts';
import {createPool} from '../src/db/pool.ts';
import {createLogger} from '../src/logger.ts';

/** The PostgreSQL server on which development, tests and benchmarks create their own databases. */
function getAdminUrl(): URL {
  loadEnvironmentFile();
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres');
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getAdminUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const url = getAdminUrl();
  const client = new pg.Client({connectionString: url.href, connectionTimeoutMillis: 10_000});
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as ${url.username} (${String(error)}). ` +
        'Start PostgreSQL and set DATABASE_URL, in the environment or in server/.env, to a role that can create databases.',
      {cause: error},
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function cloneDatabase(templateName: string, databaseName: string): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

/** Creates the database unless it exists, and applies the migrations. */
export async function prepareDatabase(databaseName: string): Promise<void> {
  const {rowCount} = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await cloneDatabase('template0', databaseName);
  const pool = createPool(getDatabaseUrl(databaseName), createLogger('silent'));
  try {
    await applyMigrations(pool);
  } finally {
    await pool.end();
  }
}
