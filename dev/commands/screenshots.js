// Usage: npm run screenshots [-- area [scene]]
// An area is a file in dev/screenshots/; each of its exports is a scene.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { captureVariants } from '../driver/capture.js';
import { startDriver } from '../driver/index.js';

const SCENES_URL = new URL('../screenshots/', import.meta.url);
const OUTPUT_DIRECTORY = 'build/screenshots';

async function loadScenes(areaFilter, sceneFilter) {
  const areas = (await readdir(SCENES_URL))
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.basename(fileName, '.js'))
    .filter(area => !areaFilter || area === areaFilter);
  const scenes = [];
  for (const area of areas) {
    const sceneModule = await import(new URL(`${area}.js`, SCENES_URL));
    for (const [name, script] of Object.entries(sceneModule)) {
      scenes.push({ area, name, script });
    }
  }
  return scenes.filter(({ name }) => !sceneFilter || name === sceneFilter);
}

function reportFailure(...messages) {
  console.error(...messages);
  process.exitCode = 1;
}

function runScene(driver, { area, script }) {
  async function captureScreen(page, captureName) {
    const pathPrefix = path.join(OUTPUT_DIRECTORY, area, captureName);
    const violations = await captureVariants(page, pathPrefix);
    console.log(`${pathPrefix}-*.png`);
    violations.forEach(violation => reportFailure(`  ${violation}`));
  }

  return driver.runApp(
    app => script(app, captureName => captureScreen(app.page, captureName)),
    // Far from UTC, so that a date in the wrong time zone shows.
    { deviceScaleFactor: 2, timezoneId: 'Pacific/Auckland' },
  );
}

const [areaArgument = '', sceneArgument = ''] = process.argv.slice(2);
const selectedScenes = await loadScenes(areaArgument, sceneArgument);
if (selectedScenes.length === 0) {
  throw new Error(`No scene "${sceneArgument}" in area "${areaArgument}".`);
}
if (!sceneArgument) {
  await rm(path.join(OUTPUT_DIRECTORY, areaArgument), {
    recursive: true,
    force: true,
  });
}

const driver = await startDriver();
for (const scene of selectedScenes) {
  try {
    await runScene(driver, scene);
  } catch (error) {
    reportFailure(`Scene ${scene.area} ${scene.name} failed:`, error);
  }
}
await driver.stop();
