// Builds the preview in production mode, then serves it on PREVIEW_PORT. The end-to-end tests start this.
import {loadConfig, runBuild} from 'metro';
import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import {writeStaticFiles, getTailwindArguments, METRO_CONFIG_PATH, PROJECT_DIRECTORY} from './staticFiles';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const outputDirectory = path.join(PROJECT_DIRECTORY, `build/preview-${port}`);

async function buildPreview(): Promise<void> {
  rmSync(outputDirectory, {recursive: true, force: true});
  writeStaticFiles(outputDirectory);
  execFileSync(process.execPath, getTailwindArguments(outputDirectory), {
    cwd: PROJECT_DIRECTORY,
    stdio: 'pipe',
  });

  const config = await loadConfig({config: METRO_CONFIG_PATH});
  const {code, assets = []} = await runBuild(
    {...config, reporter: {update() {}}},
    {entry: 'dev/index.tsx', platform: 'web', dev: false, minify: false, assets: true},
  );
  mkdirSync(path.join(outputDirectory, 'dev'));
  writeFileSync(path.join(outputDirectory, 'dev/index.bundle'), code);
  for (const {files, httpServerLocation} of assets) {
    files.forEach(file => cpSync(file, path.join(outputDirectory, httpServerLocation, path.basename(file))));
  }
}

buildPreview().then(
  () => createServer(sirv(outputDirectory, {etag: true})).listen(port, '127.0.0.1'),
  error => {
    console.error(error);
    process.exit(1);
  },
);
