import { join } from 'node:path';

import { seedSampleData } from '../../server/dev/sample-data/index.js';
import { expectAccessible } from './accessibility.js';
import { PROJECT_DIRECTORY } from './build-pages.js';
import { test as baseTest, PHONE_VIEWPORT, TABLET_VIEWPORT } from './fixtures.js';

const PHONE_VIEWPORTS = [PHONE_VIEWPORT, { height: 568, width: 320 }];
const TABLET_VIEWPORTS = [TABLET_VIEWPORT, { height: 1180, width: 820 }];
const LAYOUT_DELAY_MS = 250;

/** Adds `sample`, the sample data's `{ clinicians, patients, team, invitation }`, shared by a worker's tests. */
export const test = baseTest.extend({
  sample: [({ server }, use) => seedSampleData(server).then(use), { scope: 'worker' }],
  serverEnvironment: [{ RATE_LIMIT_PER_MINUTE: '1000000' }, { scope: 'worker' }],
});

/** Checks the screen with axe and writes screenshots/<name>.<width>.png at both sizes of its device. */
export async function captureScreen(page, name) {
  const viewports = page.viewportSize().width < TABLET_VIEWPORTS[1].width ? PHONE_VIEWPORTS : TABLET_VIEWPORTS;

  await page.mouse.move(0, 0);
  for (const viewport of viewports.toReversed()) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: join(PROJECT_DIRECTORY, 'screenshots', `${name}.${viewport.width}.png`) });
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
