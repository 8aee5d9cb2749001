import {fileURLToPath} from 'node:url';
import {runMigrations as migrateJobQueue} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, the job queue's included, and returns the names of ours. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  await migrateJobQueue({pgPool: pool});
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
