// Builds the release bundle as Gradle does, compiles it with hermesc, and checks that it holds only app code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/index.android.hbc`;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin'}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|benchmarks)\/|^src\/.*\.test\.tsx?$|^node_modules\/(react-native-web|canvaskit-wasm)\//;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCommand('react-native', [
  'bundle',
  '--platform=android',
  '--dev=false',
  '--minify=false',
  '--entry-file=index.js',
  `--bundle-output=${BUNDLE_PATH}`,
  `--sourcemap-output=${SOURCE_MAP_PATH}`,
  `--assets-dest=${OUTPUT_DIRECTORY}/res`,
]);

const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
const forbiddenSources = sources
  .map(source => path.relative('.', source))
  .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
if (forbiddenSources.length > 0) {
  throw new Error(`the release bundle must not hold development code, received: ${forbiddenSources.join(', ')}`);
}

runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', BYTECODE_PATH, BUNDLE_PATH]);
console.log(`${sources.length} modules, ${Math.round(statSync(BYTECODE_PATH).size / 1024)} KiB of bytecode`);
