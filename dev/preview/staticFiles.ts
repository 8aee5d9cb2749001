import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const METRO_CONFIG_PATH = path.join(__dirname, 'metro.config.js');

// Generated on each start, so that the invoices are dated relative to today.
function writeSamplePhotos(outputDirectory: string): void {
  const samplesDirectory = path.join(outputDirectory, 'samples');
  execFileSync('npm', ['run', '--prefix', 'server', 'generate:samples', '--', samplesDirectory], {
    cwd: PROJECT_DIRECTORY,
  });
  const sampleUrls = readdirSync(samplesDirectory).map(fileName => `/samples/${fileName}`);
  writeFileSync(path.join(outputDirectory, 'samples.json'), JSON.stringify(sampleUrls));
}

/** Writes the page, its styles and fonts, and the stub camera's sample photos to outputDirectory. */
export function writeStaticFiles(outputDirectory: string): void {
  mkdirSync(outputDirectory, {recursive: true});
  for (const filePath of [
    'dev/preview/index.html',
    'dev/preview/preview.css',
    'node_modules/inter-ui/variable/InterVariable.woff2',
    'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  ]) {
    copyFileSync(path.join(PROJECT_DIRECTORY, filePath), path.join(outputDirectory, path.basename(filePath)));
  }
  writeSamplePhotos(outputDirectory);
}

/** Returns the arguments for `node` that compile global.css into outputDirectory. */
export function getTailwindArguments(outputDirectory: string): string[] {
  const outputPath = path.join(outputDirectory, 'tailwind.css');
  return [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--output', outputPath];
}
