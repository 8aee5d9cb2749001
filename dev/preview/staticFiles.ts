import {copyFileSync, cpSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const METRO_CONFIG_PATH = path.join(__dirname, 'metro.config.js');
const SAMPLES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/samples');

/** Copies the page, its styles and fonts, and the stub camera's sample photos to outputDirectory. */
export function copyStaticFiles(outputDirectory: string): void {
  mkdirSync(outputDirectory, {recursive: true});
  for (const filePath of [
    'dev/preview/index.html',
    'dev/preview/preview.css',
    'node_modules/inter-ui/variable/InterVariable.woff2',
    'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  ]) {
    copyFileSync(path.join(PROJECT_DIRECTORY, filePath), path.join(outputDirectory, path.basename(filePath)));
  }

  cpSync(SAMPLES_DIRECTORY, path.join(outputDirectory, 'samples'), {recursive: true});
  const sampleUrls = readdirSync(SAMPLES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.jpg'))
    .map(fileName => `/samples/${fileName}`);
  writeFileSync(path.join(outputDirectory, 'samples.json'), JSON.stringify(sampleUrls));
}

/** Returns the arguments for `node` that compile global.css into outputDirectory. */
export function getTailwindArguments(outputDirectory: string): string[] {
  const outputPath = path.join(outputDirectory, 'tailwind.css');
  return [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--output', outputPath];
}
