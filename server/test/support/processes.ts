import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {onTestFinished, vi} from 'vitest';
import {runAdminQuery} from '../../dev/localDatabase.ts';
import {databaseName, databaseUrl, dependencies, inbox, pool} from './testContext.ts';

/** Only a failing test reaches these limits, which leave room for a slow machine. */
export const PROCESS_TEST_OPTIONS = {timeout: 300_000};
const WAIT_OPTIONS = {timeout: 120_000, interval: 50};

/** Runs a production entry point on the test file's database. `registerCleanup` sets how long. */
export function spawnEntryPoint(fileName, environment = {}, registerCleanup = onTestFinished) {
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
  const outputLines = [];
  for (const input of [child.stdout, child.stderr])
    createInterface({input}).on('line', line => outputLines.push(line));
  const exit = once(child, 'close');
  const waitForLog = text => vi.waitUntil(() => outputLines.find(line => line.includes(text)), WAIT_OPTIONS);
  /** Resolves with [exitCode, signal]. */
  const sendSignal = signal => {
    child.kill(signal);
    return exit;
  };
  registerCleanup(async () => void (await sendSignal('SIGKILL')));
  return {outputLines, exit, waitForLog, sendSignal};
}

export async function spawnApi(environment = {}, registerCleanup = onTestFinished) {
  const api = spawnEntryPoint('main.ts', environment, registerCleanup);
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
  const sql = `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`;
  let releasing;
  const release = () => (releasing ??= client.query('ROLLBACK').then(() => client.release()));
  onTestFinished(release);
  return {
    waitForBlockedWrite: () =>
      vi.waitUntil(async () => (await pool.query(sql, [tableName])).rowCount, WAIT_OPTIONS),
    release,
  };
}

/** Terminates the database connections of the processes that run the entry point. */
export async function terminateConnections(fileName) {
  const {rowCount} = await pool.query(
    `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [fileName],
  );
  if (rowCount === 0) throw new Error(`no connection has application_name ${fileName}`);
}

/** Makes the database refuse new connections, as during a restart, until the returned function is called. */
export async function refuseConnections() {
  const setAllowed = isAllowed =>
    runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
  await setAllowed(false);
  const allowConnections = async () => void (await setAllowed(true));
  onTestFinished(allowConnections);
  return allowConnections;
}
