// Serves the preview on loopback at PREVIEW_PORT. Metro and Tailwind watch the source; a reload shows current code.
import {loadConfig, runServer} from 'metro';
import {spawn} from 'node:child_process';
import path from 'node:path';
import sirv from 'sirv';
import {writeStaticFiles, getTailwindArguments, METRO_CONFIG_PATH, PROJECT_DIRECTORY} from './staticFiles';

const host = '127.0.0.1';
const port = Number(process.env.PREVIEW_PORT ?? 8090);
const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/preview-live');

function watchStyles(): void {
  // In watch mode Tailwind exits when its stdin closes, so it does not outlive this process.
  const tailwind = spawn(process.execPath, [...getTailwindArguments(outputDirectory), '--watch'], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, BROWSERSLIST_IGNORE_OLD_DATA: 'true'},
    stdio: ['pipe', 'inherit', 'pipe'],
  });
  tailwind.stderr.setEncoding('utf8').on('data', (text: string) => {
    if (!/^\s*(Rebuilding|Done in|$)/.test(text)) process.stderr.write(text);
  });
  tailwind.on('exit', exitCode => process.exit(exitCode ?? 1));
}

async function serveLivePreview(): Promise<void> {
  writeStaticFiles(outputDirectory);
  watchStyles();
  const config = await loadConfig({config: METRO_CONFIG_PATH, port});
  await runServer(
    // The page reports bundle errors, so Metro's banner and progress bars are suppressed.
    {...config, reporter: {update() {}}},
    {host, waitForBundler: true, unstable_extraMiddleware: [sirv(outputDirectory, {dev: true, etag: true})]},
  );
}

serveLivePreview().catch(error => {
  console.error(error);
  process.exit(1);
});
