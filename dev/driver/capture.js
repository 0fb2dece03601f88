import axe from 'axe-core';

import { PHONE_VIEWPORT } from './openApp.js';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

// The last variant is the one that a scene starts in.
const VARIANTS = [
  { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
];

// React Native animates in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 350;

// Names, roles and contrast: the rules whose results also hold on a phone.
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

async function findViolations(page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    runOnly => window.axe.run({ runOnly, iframes: false }),
    AXE_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any, all, none }) => {
      const [check] = [...any, ...all, ...none];
      return `${id}: ${check.message}\n    ${html}`;
    }),
  );
}

/**
 * Writes `<pathPrefix>-<colorScheme>-<width>.png` for every variant, and
 * returns the accessibility violations of the screen.
 */
export async function captureVariants(page, pathPrefix) {
  const violations = new Set();
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      // Ends the CSS transitions that the change of colorScheme starts.
      animations: 'disabled',
      path: `${pathPrefix}-${colorScheme}-${viewport.width}.png`,
    });
    if (viewport === PHONE_VIEWPORT) {
      (await findViolations(page)).forEach(text => violations.add(text));
    }
  }
  return [...violations];
}
