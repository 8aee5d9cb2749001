// `npm run dev`: starts the server's dev entry point, Metro for phones and the browser preview.
// Arguments are passed on to the server. When one process exits, or on Ctrl-C, all of them stop.
import {concurrently, type Command} from 'concurrently';
import {existsSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const LOOPBACK_HOST = '127.0.0.1';
const {HOST = LOOPBACK_HOST, PORT = '3000', PREVIEW_PORT = '8090', METRO_PORT = '8081'} = process.env;

const runningCommands: Command[] = [];
const shutdown = new AbortController();

function stopCommands(exitCode: number): void {
  if (shutdown.signal.aborted) return;
  process.exitCode = exitCode;
  shutdown.abort();
  runningCommands.forEach(command => command.kill('SIGTERM'));
}

function startCommand(commandLine: string): void {
  const {commands, result} = concurrently([{command: commandLine, env: {HOST, PORT, PREVIEW_PORT}}], {
    raw: true,
  });
  runningCommands.push(...commands);
  result.then(
    () => stopCommands(0),
    () => stopCommands(1),
  );
}

/** Resolves with true once `url` answers, or with false if the commands stop first. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!shutdown.signal.aborted) {
    const isAnswering = await fetch(url, {signal: shutdown.signal}).then(
      () => true,
      () => false,
    );
    if (isAnswering) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error("The server's packages are not installed. Run: npm ci --prefix server");
    process.exitCode = 1;
    return;
  }

  const apiUrl = `http://${HOST === '0.0.0.0' ? LOOPBACK_HOST : HOST}:${PORT}`;
  const previewUrl = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

  // The server starts alone, so that its message stands alone when PostgreSQL does not answer.
  startCommand(`npm run --silent --prefix server dev -- ${process.argv.slice(2).join(' ')}`);
  if (!(await waitForUrl(`${apiUrl}/health`))) return;

  startCommand(`react-native start --no-interactive --host ${HOST} --port ${METRO_PORT}`);
  startCommand('node --import tsx dev/preview/serveLive.ts');
  console.log('Bundling the preview. The first run takes a minute or two.');
  if (!(await waitForUrl(`${previewUrl}/dev/index.bundle?platform=web&dev=true&lazy=false`))) return;

  console.log(`
  Pricelark is running. The test logins and the mail inbox are listed above. Press Ctrl-C to stop.

  Open the app    ${previewUrl}${apiUrl === `http://${LOOPBACK_HOST}:3000` ? '' : `/?apiUrl=${apiUrl}`}
  API             ${apiUrl}
  Metro (phones)  http://${HOST}:${METRO_PORT}
`);
}

startDevelopment();
