// Builds the release bundle of each platform into build/<platform>/ and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

/** Loads the example values only when no real one is set, so a partial .env fails the build. */
function loadConfiguration() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  if (!Object.keys(process.env).some(name => name.startsWith('EXPO_PUBLIC_'))) {
    console.log('Using .env.example; these bundles reach no backend.');
    process.loadEnvFile('.env.example');
  }
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function assertNoDevModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter(source => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(
      `The release bundle contains dev modules: ${devModules.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Not compiled: hermesc has no linux-${process.arch} build.`);
    return;
  }
  runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`Compiled ${bundlePath}.hbc`);
}

function buildBundle(platform) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  assertNoDevModules(sourceMapPath);
  compileBundle(bundlePath);
}

process.chdir(PROJECT_DIRECTORY);
loadConfiguration();
buildBundle('android');
buildBundle('ios');
