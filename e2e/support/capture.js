import { join } from 'node:path';

import { seedSampleData } from '../../server/dev/sample-data/index.js';
import { expectAccessible } from './accessibility.js';
import { PROJECT_DIRECTORY } from './build-pages.js';
import { expectNoClippedText } from './clipping.js';
import { test as baseTest, PHONE_VIEWPORT, TABLET_VIEWPORT } from './fixtures.js';

// The last variant is the one that a test continues in. Large text has a taller page, to show more of the screen.
const PHONE_VARIANTS = [
  { fontSize: '200%', suffix: '320-large', viewport: { height: 1136, width: 320 } },
  { suffix: '320', viewport: { height: 568, width: 320 } },
  { suffix: '390', viewport: PHONE_VIEWPORT },
];
const TABLET_VARIANTS = [
  { fontSize: '200%', suffix: '1180-large', viewport: { height: 1180, width: 1180 } },
  { suffix: '820', viewport: { height: 1180, width: 820 } },
  { suffix: '1180', viewport: TABLET_VIEWPORT },
];
const LAYOUT_DELAY_MS = 250;

/** Adds `sample`, the sample data's `{ clinicians, patients, team, invitation }`, shared by a worker's tests. */
export const test = baseTest.extend({
  sample: [({ server }, use) => seedSampleData(server).then(use), { scope: 'worker' }],
  serverEnvironment: [{ RATE_LIMIT_PER_MINUTE: '1000000' }, { scope: 'worker' }],
});

/** Writes screenshots/<name>.<variant>.png for each size of the device, and checks for clipped text and with axe. */
export async function captureScreen(page, name) {
  const variants = page.viewportSize().width <= PHONE_VIEWPORT.width ? PHONE_VARIANTS : TABLET_VARIANTS;

  await page.mouse.move(0, 0);
  for (const { fontSize = '', suffix, viewport } of variants) {
    await page.evaluate((size) => Object.assign(document.documentElement.style, { fontSize: size }).fontSize, fontSize);
    await page.setViewportSize(viewport);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: join(PROJECT_DIRECTORY, 'screenshots', `${name}.${suffix}.png`) });
    await expectNoClippedText(page, `${name}.${suffix}`);
  }
  await expectAccessible(page, `accessibility violations in ${name}`);
}

/** Makes matching API requests hang, for a loading state. Resolves to a function that undoes it. */
export async function stallRequests(page, urlPattern) {
  await page.route(urlPattern, () => {});
  return () => page.unroute(urlPattern);
}

/** Makes matching API requests answer 500, for an error state. Resolves to a function that undoes it. */
export async function failRequests(page, urlPattern) {
  await page.route(urlPattern, (route) =>
    route.fulfill({
      headers: { 'Server-Time': new Date().toISOString() },
      json: { code: 'internal', detail: 'scripted failure', message: 'Something went wrong. Please try again.' },
      status: 500,
    }),
  );
  return () => page.unroute(urlPattern);
}
