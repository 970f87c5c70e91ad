import { expect, test } from 'vitest';

import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('the content security policy allows scripts and connections from this origin alone', async () => {
  const { headers } = await server.api.get('/health');

  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "connect-src 'self'", "frame-ancestors 'self'"]),
  );
});

test.each(['/health', '/users/current'])('%s has the security headers', async (path) => {
  const { headers } = await server.api.get(path);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'permissions-policy': expect.stringContaining('camera=(self), microphone=(self)'),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('another origin gets no CORS permission', async () => {
  const { headers } = await server.api.get('/health', undefined, { Origin: 'https://example.org' });

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
