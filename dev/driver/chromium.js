import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Address bar popups, which cost a second of CPU time in every new context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Background traffic. This list replaces Playwright's, which has them too.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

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
    args: [
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // Covers the browser's own requests, which Playwright cannot intercept.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}
