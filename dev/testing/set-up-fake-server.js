import { startFakeServer } from '../fake-server';

/** Runs one fake server for the calling test file and empties it after each test. Filled in before the tests. */
export function setUpFakeServer() {
  const server = {};

  beforeAll(async () => Object.assign(server, await startFakeServer()));
  afterEach(() => {
    server.reset();
    expect(server.contractViolations.splice(0)).toEqual([]);
  });
  afterAll(() => server.stop());

  return server;
}
