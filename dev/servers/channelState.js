import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { writeFileAtomically, writeJsonAtomically } from '../stateFiles.js';

// Function workers and tests read this from other processes.
const STATE_DIRECTORY = fileURLToPath(
  new URL('../../build/channels', import.meta.url),
);
const SMTP_CONFIG_FILE = path.join(STATE_DIRECTORY, 'smtp.json');

export function initializeChannelState(smtpConfig) {
  fs.rmSync(STATE_DIRECTORY, { recursive: true, force: true });
  writeJsonAtomically(SMTP_CONFIG_FILE, smtpConfig);
}

export function readSmtpConfig() {
  return JSON.parse(fs.readFileSync(SMTP_CONFIG_FILE, 'utf8'));
}

/** Saves a received mail or request, and returns the path of its file. */
export function writeMessageFile(extension, content) {
  const filePath = path.join(
    STATE_DIRECTORY,
    `${Date.now()}-${randomUUID()}${extension}`,
  );
  writeFileAtomically(filePath, content);
  return filePath;
}

/** Returns the content of each file with extension, oldest first. */
export function readMessageFiles(extension) {
  return fs
    .readdirSync(STATE_DIRECTORY)
    .filter(fileName => fileName.endsWith(extension))
    .sort()
    .map(fileName => fs.readFileSync(path.join(STATE_DIRECTORY, fileName)));
}
