// Usage: node dev/commands/testDirectory.js <directory>
// Runs the test files under a directory in one process. "node --test" starts a
// process for each file, which costs more CPU time than the tests, and Node 20
// has no --test-isolation=none.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

/** Inside a suite, the top-level hooks of the file apply only to its own tests. */
function importAsSuite(filePath) {
  return new Promise(resolve => {
    describe(filePath, () => import(pathToFileURL(filePath)).finally(resolve));
  });
}

const [directory] = process.argv.slice(2);
const filePaths = readdirSync(directory, { recursive: true })
  .filter(fileName => fileName.endsWith('.test.js'))
  .map(fileName => path.join(directory, fileName))
  .sort();
if (filePaths.length === 0) {
  throw new Error(`${directory} contains no test files.`);
}

describe(directory, async () => {
  for (const filePath of filePaths) {
    await importAsSuite(filePath);
  }
});
