import { describe, expect, test } from 'vitest';

import { CALLERS, INSIDERS, PUBLIC } from '../support/operations/callers.js';
import { createFixtures } from '../support/operations/fixtures.js';
import {
  buildRequest,
  callOperation,
  findOperation,
  OPERATION_TABLE,
  OPERATIONS,
  sendRequest,
} from '../support/operations/index.js';
import { getTableVersions } from '../support/table-versions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const PUBLIC_OPERATIONS = OPERATIONS.filter(({ allowed }) => allowed === PUBLIC);
const PRIVATE_OPERATIONS = OPERATIONS.filter(({ allowed }) => allowed && allowed !== PUBLIC);

// An outsider who has an allowed role must not learn that the record exists.
function getRefusalStatus(callerName, allowed) {
  if (callerName === 'anonymous') {
    return 401;
  }
  if (INSIDERS.includes(callerName)) {
    return 403;
  }
  return allowed.includes(callerName === 'otherPatient' ? 'patient' : 'admin') ? 404 : expect.toBeOneOf([403, 404]);
}

async function revokeUser(user) {
  const revoker = await server.createClinician({ id: user.teamIds[0] }, { isAdmin: true });

  await revoker.strictApi.post(`/users/${user.id}/revoke`);
}

test('the table has exactly the operations of openapi.yaml', () => {
  expect(Object.keys(OPERATION_TABLE).toSorted()).toEqual(OPERATIONS.map(({ operationId }) => operationId).toSorted());
});

test.each(PUBLIC_OPERATIONS)('$operationId needs no token', async (operation) => {
  expect(await callOperation(createFixtures(server), operation, 'anonymous')).toMatchObject({ ok: true });
});

describe.each(PRIVATE_OPERATIONS)('$operationId', (operation) => {
  const { allowed } = operation;

  test('refuses every other caller and writes nothing', async () => {
    const fixtures = createFixtures(server);
    const request = await buildRequest(fixtures, operation);
    const callerNames = CALLERS.filter((name) => !allowed.includes(name));
    const callers = await Promise.all(callerNames.map(fixtures.get));
    const tableVersions = await getTableVersions(server);

    const responses = await Promise.all(callers.map((caller) => sendRequest(caller, operation, request)));

    expect(responses.map(({ status }, index) => [callerNames[index], status])).toEqual(
      callerNames.map((name) => [name, getRefusalStatus(name, allowed)]),
    );
    expect(await getTableVersions(server)).toEqual(tableVersions);
  });

  test.concurrent.for(allowed)('accepts %s until they are revoked', async (callerName, { expect }) => {
    const fixtures = createFixtures(server);
    const [caller, request] = await Promise.all([fixtures.get(callerName), buildRequest(fixtures, operation)]);

    const response = await sendRequest(caller, operation, request);
    await revokeUser(caller);
    const revokedResponse = await sendRequest(caller, operation, request);

    expect(response.ok, response.text).toBe(true);
    expect(revokedResponse.status).toBe(401);
  });
});

test.each(OPERATIONS.filter(({ listedId }) => listedId))(
  "$operationId omits another team's records",
  async (operation) => {
    const fixtures = createFixtures(server);
    const listedId = await fixtures.resolve(operation.listedId);

    expect((await callOperation(fixtures, operation, 'colleague')).text).toContain(listedId);
    expect((await callOperation(fixtures, operation, 'otherAdmin')).text).not.toContain(listedId);
  },
);

test.each(['revokeUser', 'resendInvitation'])('%s of a clinician is refused to a non-admin', async (operationId) => {
  const operation = { ...findOperation(operationId), params: { userId: '{admin.id}' } };

  expect((await callOperation(createFixtures(server), operation, 'colleague')).status).toBe(403);
});

test.each(['getResource', 'getResourcePdf'])(
  '%s refuses a patient a resource that is not assigned',
  async (operationId) => {
    const operation = { ...findOperation(operationId), params: { resourceId: '{resource.id}' } };

    expect((await callOperation(createFixtures(server), operation, 'patient')).status).toBe(404);
  },
);

test("getUploadedFile does not serve a letter's attachment, which would bypass the audit", async () => {
  const operation = { ...findOperation('getUploadedFile'), params: { fileId: '{letter.file.id}' } };

  expect((await callOperation(createFixtures(server), operation, 'admin')).status).toBe(404);
});
