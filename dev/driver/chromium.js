import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Covers the browser's own requests, which Playwright cannot intercept.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
