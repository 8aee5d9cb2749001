// Runs the parts of the iOS and Android release builds that need no SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(...commandArguments: string[]): string {
  return execFileSync('node_modules/.bin/react-native', commandArguments, {
    encoding: 'utf8',
    env: {API_URL: 'https://api.pricelark.example', ...process.env},
  });
}

function compileBundle(platform: string): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  );
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`);
}

function checkAutolinking(): void {
  const {project, dependencies} = JSON.parse(runReactNative('config'));
  if (!project.android || !project.ios)
    throw new Error('react-native config did not find both native projects');
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
// In sequence, because loading metro.config.js truncates the style files that NativeWind shares between platforms.
compileBundle('android');
compileBundle('ios');
checkAutolinking();
runReactNative('codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}/codegen`);
console.log('codegen: done');
