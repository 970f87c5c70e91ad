import * as Sentry from '@sentry/react-native';

import { createSecurityServices } from '.';

jest.mock('./device-authentication', () => ({}));

const DSN = 'https://publickey@sentry.invalid/1';
const SECRETS = ['Margaret', 'Hughes', 'margaret@example.org', '172/95', '999 000 0018', 'secret-access-token'];
const PLANTED_TEXT = SECRETS.join(' ');

// The SDK keeps the first `fetch` that it sees.
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('{}'));

/** Runs the real SDK and resolves to the request bodies that it sends. */
async function collectRequestBodies(report) {
  report(createSecurityServices({ sentryDsn: DSN }).crashReporter);
  await Sentry.flush();
  return fetchSpy.mock.calls.map(([, { body }]) => String(body));
}

const listSentSecrets = (bodies) => SECRETS.filter((secret) => bodies.join('').includes(secret));

afterEach(async () => {
  await Sentry.close();
  fetchSpy.mockClear();
});

test('the SDK is not started without a DSN', () => {
  expect(createSecurityServices({}).crashReporter).toBeUndefined();
  expect(Sentry.getClient()).toBeUndefined();
});

test("a report holds the error's type, its stack frames and versions", async () => {
  const [body, ...otherBodies] = await collectRequestBodies(function renderChart({ reportError }) {
    reportError(new TypeError('points is undefined'));
  });
  const event = JSON.parse(body.split('\n')[2]);

  expect(otherBodies).toEqual([]);
  expect(Object.keys(event).sort().join(' ')).toBe(
    'contexts environment event_id exception level platform release sdk timestamp',
  );
  expect(event.release).toMatch(/^nearwell@\d/);
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames.at(-1).function).toBe('renderChart');
});

test.each([
  ['its message', () => new Error(PLANTED_TEXT)],
  ['its name', () => Object.assign(new Error(), { name: PLANTED_TEXT })],
  ['its properties and cause', () => Object.assign(new Error('', { cause: PLANTED_TEXT }), { body: PLANTED_TEXT })],
  ['lines that resemble frames', () => new Error('\n    at Margaret (Hughes:172:95)\nmargaret@example.org/172/95:1:2')],
  ['a thrown string', () => PLANTED_TEXT],
  ['a thrown object', () => ({ [PLANTED_TEXT]: PLANTED_TEXT })],
])('a report has none of the personal data in %s', async (_name, createError) => {
  const bodies = await collectRequestBodies(({ reportError }) => reportError(createError()));

  expect(bodies).toHaveLength(1);
  expect(listSentSecrets(bodies)).toEqual([]);
});

test('a report has none of the personal data in the scope or in requests', async () => {
  const bodies = await collectRequestBodies(({ reportError }) => {
    Sentry.setUser({ email: 'margaret@example.org' });
    Sentry.setTag('name', 'Margaret');
    Sentry.setExtra('reading', '172/95');
    Sentry.setContext('request', { headers: { Authorization: 'Bearer secret-access-token' } });
    Sentry.addBreadcrumb({ data: { url: '/patients?search=Hughes' }, type: 'http' });
    Sentry.captureMessage(PLANTED_TEXT);
    reportError(new RangeError());
  });

  expect(bodies.join('')).toContain('RangeError');
  expect(listSentSecrets(bodies)).toEqual([]);
});

test('the native SDK and sessions, which bypass the allowlist, are off', async () => {
  expect(await collectRequestBodies(() => {})).toEqual([]);
  expect(Sentry.getClient().getOptions()).toMatchObject({ enableAutoSessionTracking: false, enableNative: false });
});
