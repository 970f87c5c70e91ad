import { expect, test } from 'vitest';

import { sql } from '../../src/database/sql.js';
import { runScript } from '../support/instances.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const createAdmin = (...options) =>
  runScript(['src/commands/create-admin.js', ...options], { DATABASE_URL: server.databaseUrl });

test('prints, as its last line, an invitation that activates an admin', async () => {
  const { stdout } = await createAdmin('--email', ' Ada@Example.org', '--name', 'Ada Okoye', '--team', 'Cardiology');
  const invitation = JSON.parse(stdout.trim().split('\n').at(-1));

  const { user } = await server.strictApi.post('/auth/activate', {
    ...invitation,
    newPassword: 'harbour-light-7',
    termsAccepted: true,
  });

  expect(user).toMatchObject({ displayName: 'Ada Okoye', email: 'ada@example.org', isAdmin: true, role: 'clinician' });
});

test('names a missing option', async () => {
  expect(await createAdmin('--email', 'ben@example.org', '--name', 'Ben Hall')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--team is required'),
  });
});

test('creates no team when the email is taken', async () => {
  const { clinician } = await server.createCareGroup();

  const result = await createAdmin('--email', clinician.email, '--name', 'Ben Hall', '--team', 'Renal');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('email belongs to another user') });
  expect(await server.database.queryRows(sql`SELECT id FROM care_teams WHERE name = 'Renal'`)).toEqual([]);
});

test('replaces a lost invitation with --resend', async () => {
  await createAdmin('--email', 'cara@example.org', '--name', 'Cara Doyle', '--team', 'Respiratory');

  const { stdout } = await createAdmin('--email', 'cara@example.org', '--resend');
  const response = await server.api.post('/auth/verify-invitation', JSON.parse(stdout.trim().split('\n').at(-1)));

  expect(response.status).toBe(204);
});

test('refuses --resend for an active admin', async () => {
  const { clinician } = await server.createCareGroup();

  expect(await createAdmin('--email', clinician.email, '--resend')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('does not belong to an admin with status invited'),
  });
});
