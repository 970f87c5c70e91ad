import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { connectUser, startProcessInstance, waitUntil } from '../support/instances.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function listenOnLoopback(netServer) {
  await once(netServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void netServer.close());
  return `smtp://127.0.0.1:${netServer.address().port}`;
}

async function inviteThrough(smtpUrl) {
  const { clinician } = await server.createCareGroup();
  const instance = await startProcessInstance(server.databaseUrl, { SMTP_URL: smtpUrl });

  return { clinician, ...(await server.invitePatient(connectUser(instance, clinician))) };
}

async function findEmailStatus(clinician, user) {
  const { items } = await clinician.strictApi.get('/patients');

  return items.find((patient) => patient.id === user.id).invitationEmailStatus;
}

function verifyInvitation({ code, temporaryPassword }) {
  return server.api.post('/auth/verify-invitation', { code, temporaryPassword });
}

test('delivers an invitation over SMTP', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      messages.push(await simpleParser(stream));
      acceptMessage();
    },
  });

  const { clinician, invitation, user } = await inviteThrough(await listenOnLoopback(smtpServer.server));
  await waitUntil(async () => (await findEmailStatus(clinician, user)) === 'sent');

  expect(messages).toMatchObject([
    { from: { value: [{ address: 'no-reply@example.org' }] }, to: { text: user.email } },
  ]);
  expect(messages[0].text.replaceAll('-', '')).toContain(invitation.code);
});

test('creates a usable invitation with emailStatus failed when SMTP drops the connection', async () => {
  const smtpUrl = await listenOnLoopback(createServer((socket) => socket.destroy()));

  const { clinician, invitation, user } = await inviteThrough(smtpUrl);
  await waitUntil(async () => (await findEmailStatus(clinician, user)) !== 'pending');

  expect(await findEmailStatus(clinician, user)).toBe('failed');
  expect((await verifyInvitation(invitation)).status).toBe(204);
});

test('creates a usable invitation with emailStatus pending when SMTP hangs', async () => {
  const smtpUrl = await listenOnLoopback(createServer((socket) => socket.on('error', () => socket.destroy())));

  const { invitation } = await inviteThrough(smtpUrl);

  expect(invitation.emailStatus).toBe('pending');
  expect((await verifyInvitation(invitation)).status).toBe(204);
});
