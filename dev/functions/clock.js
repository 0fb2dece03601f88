import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeFileAtomically } from '../stateFiles.js';

const OFFSET_FILE = path.resolve(
  import.meta.dirname,
  '../../build/backend/clock-offset-ms',
);

function getOffsetMs() {
  return Number(readFileSync(OFFSET_FILE, 'utf8'));
}

function setOffsetMs(offsetMs) {
  writeFileAtomically(OFFSET_FILE, String(offsetMs));
}

export const devClock = {
  getOffsetMs,
  getNowMs: () => Date.now() + getOffsetMs(),
  advance: durationMs => setOffsetMs(getOffsetMs() + durationMs),
  reset: () => setOffsetMs(0),
};
