import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {onTestFinished, vi} from 'vitest';
import {databaseUrl, dependencies, inbox, pool} from './testContext.ts';

/** Runs a production entry point on the test file's database, until the end of the test. */
export function spawnEntryPoint(fileName, environment = {}) {
  const entryPath = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: dependencies.jwtSecret,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'mail@pricelark.example',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      PGAPPNAME: fileName,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const outputLines = [];
  for (const input of [child.stdout, child.stderr])
    createInterface({input}).on('line', line => outputLines.push(line));
  const exit = once(child, 'close');
  const waitForLog = text =>
    vi.waitUntil(() => outputLines.find(line => line.includes(text)), {timeout: 60_000, interval: 20});
  /** Resolves with [exitCode, signal]. */
  const sendSignal = signal => {
    child.kill(signal);
    return exit;
  };
  return {outputLines, exit, waitForLog, sendSignal};
}

export async function spawnApi(environment = {}) {
  const api = spawnEntryPoint('main.ts', environment);
  const {address} = JSON.parse(await api.waitForLog('API server is listening'));
  return {...api, url: `http://127.0.0.1:${address.port}`};
}

export async function spawnWorker() {
  const worker = spawnEntryPoint('worker.ts');
  await worker.waitForLog('worker is waiting for jobs');
  return worker;
}

/** Stops each transaction at its first write to the table, until release() is called. */
export async function blockTableWrites(tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return {
    waitForBlockedWrite: () => vi.waitUntil(async () => (await pool.query(sql)).rowCount, {timeout: 30_000}),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}

/** Terminates the database connections of the processes that run the entry point. */
export async function terminateConnections(fileName) {
  const {rowCount} = await pool.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [fileName],
  );
  if (rowCount === 0) throw new Error(`no connection has application_name ${fileName}`);
}
