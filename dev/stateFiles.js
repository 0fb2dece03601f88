// The servers, the function workers and the tests are separate processes, so
// they share their state through files.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Creates the directory of filePath too. No reader sees a partial file. */
export function writeFileAtomically(filePath, content) {
  const temporaryPath = path.join(path.dirname(filePath), randomUUID());
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

export function writeJsonAtomically(filePath, value) {
  writeFileAtomically(filePath, JSON.stringify(value));
}

export function readOptionalJson(filePath) {
  try {
    return JSON.parse(fs.readFileSync(filePath, 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}
