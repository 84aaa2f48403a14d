// Builds the release bundle of each platform, compiles it to Hermes bytecode and checks the result.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleErrors } from './bundleChecks';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const REACT_NATIVE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: string): { sizeReport: string; errors: string[] } {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // Like the native builds, this leaves minification to hermesc.
  runCommand(REACT_NATIVE_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'assets', platform)}`,
  ]);
  // These are Gradle's flags; -output-source-map moves debug information out of the bytecode.
  runCommand(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  const sourcePaths: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  return {
    sizeReport: `JavaScript ${formatMegabytes(bundleBytes)}, bytecode ${formatMegabytes(bytecodeBytes)}`,
    errors: findBundleErrors({ bytecodeBytes, sourcePaths }, PROJECT_DIRECTORY),
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const results = ['ios', 'android'].map(platform => ({ platform, ...buildBundle(platform) }));

for (const { platform, sizeReport, errors } of results) {
  console.log(`${platform}: ${sizeReport}`);
  for (const error of errors) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
