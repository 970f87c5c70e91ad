import { test as baseTest, expect } from '@playwright/test';

import { startLocalServer } from '../../server/dev/local-server.js';
import { dropDatabase } from '../../server/dev/postgres.js';
import { createTestDatabase } from '../../server/test/support/test-database.js';
import { PAGES_DIRECTORY } from './build-pages.js';

export { expect };

export const PHONE_VIEWPORT = { height: 844, width: 390 };
export const TABLET_VIEWPORT = { height: 820, width: 1180 };

// The browser itself logs these for a refused request and a dropped socket.
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket (connection|is already))/;

export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { exact: true, name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { exact: true, name: 'Sign in' }).click();
  await page.getByLabel('Main', { exact: true }).waitFor({ state: 'attached' });
}

/** Calls a control of one of the preview's fakes, such as `callFake(phone, 'network', 'setOffline', true)`. */
export function callFake(phone, fakeName, methodName, ...parameters) {
  return phone.evaluate(
    ([name, method, values]) => window.device[name][method](...values),
    [fakeName, methodName, parameters],
  );
}

/** Screens below the top of a stack stay in the page, so a text query must be limited to what is shown. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export const test = baseTest.extend({
  serverEnvironment: [{}, { option: true, scope: 'worker' }],

  /** The real server with a database of this worker's own. Each test creates its own team. */
  server: [
    async ({ serverEnvironment }, use) => {
      const environment = { WEB_BUILD_DIRECTORY: PAGES_DIRECTORY, ...serverEnvironment };
      const server = await startLocalServer(await createTestDatabase(), { environment });

      await use(server);
      await server.stop();
      await dropDatabase(server.databaseUrl);
    },
    { scope: 'worker' },
  ],

  /** Opens a page in a new context, signed in when `user` is given. Any console error fails the test. */
  async openPage({ browser, server }, use) {
    const contexts = [];
    const errors = [];

    await use(async (path, user, { prepare, ...contextOptions }) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      const page = await context.newPage();

      contexts.push(context);
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await prepare?.(page);
      await page.goto(path);
      if (user) {
        await signIn(page, user);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.reset();
    expect(errors, 'browser console errors').toEqual([]);
  },

  /** `openPhone(user?, { prepare, ...contextOptions })`. `prepare(page)` runs before the app loads. */
  openPhone: ({ openPage }, use) =>
    use((user, options) => openPage('/preview/', user, { viewport: PHONE_VIEWPORT, ...options })),

  /** `openTablet(user?, { path, prepare, ...contextOptions })` opens the clinician view at `path`. */
  openTablet: ({ openPage }, use) =>
    use(async (user, { path, ...options } = {}) => {
      const page = await openPage('/', user, { viewport: TABLET_VIEWPORT, ...options });

      if (path) {
        await page.goto(path);
      }
      return page;
    }),
});
