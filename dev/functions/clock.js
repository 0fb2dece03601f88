import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

// Each function runs in a process of its own, so the offset is kept in a file.
const STATE_DIRECTORY = new URL('../../build/backend/', import.meta.url);
const OFFSET_FILE = new URL('clock-offset-ms', STATE_DIRECTORY);

function getOffsetMs() {
  return Number(readFileSync(OFFSET_FILE, 'utf8'));
}

function setOffsetMs(offsetMs) {
  const temporaryFile = new URL(
    `clock-offset-ms.${process.pid}`,
    STATE_DIRECTORY,
  );
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryFile, String(offsetMs));
  renameSync(temporaryFile, OFFSET_FILE);
}

export const devClock = {
  getOffsetMs,
  getNowMs: () => Date.now() + getOffsetMs(),
  advance: durationMs => setOffsetMs(getOffsetMs() + durationMs),
  reset: () => setOffsetMs(0),
};
