import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Certleaf',
  'ios/CertleafWidgets',
  'modules',
];

export function resolveProjectPath(relativePath) {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the relative paths of the native source files that match pathPattern. */
export function listNativeFiles(pathPattern) {
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(resolveProjectPath(directory), { recursive: true }).map(
      filePath => `${directory}/${filePath}`,
    ),
  ).filter(
    filePath => pathPattern.test(filePath) && !filePath.includes('/build/'),
  );
  if (filePaths.length === 0) {
    throw new Error(`No native source file matches ${pathPattern}.`);
  }
  return filePaths.sort();
}

/** Runs node in a subdirectory of the project, as Gradle and CocoaPods do, and returns stdout. */
export function runNode(directory, nodeArguments, env = process.env) {
  return execFileSync(process.execPath, nodeArguments, {
    cwd: resolveProjectPath(directory),
    encoding: 'utf8',
    env,
    stdio: 'pipe',
  });
}
