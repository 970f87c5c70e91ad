// Prints the addresses and test logins once the processes of `npm run dev` listen, below their start-up output.
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { prepareDevDatabase } from '../server/dev/dev-database.js';
import { getDevDatabaseUrl } from '../server/dev/postgres.js';

const POLL_INTERVAL_MS = 1_000;

const ADDRESSES = {
  'Clinician view': 'http://localhost:5173',
  'Patient app preview': 'http://localhost:5174',
  API: `http://127.0.0.1:${process.env.PORT ?? 3000}/api/v1`,
  Metro: 'http://localhost:8081',
};

async function isListening(address) {
  const { hostname, port } = new URL(address);
  const socket = connect(port, hostname);

  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

for (const address of Object.values(ADDRESSES)) {
  while (!(await isListening(address))) {
    await delay(POLL_INTERVAL_MS);
  }
}

const logins = await prepareDevDatabase(getDevDatabaseUrl());
const printRow = (label, value) => console.log(`  ${label.padEnd(36)}${value}`);

console.log('\nNearwell is running. Ctrl-C stops it.\n');
Object.entries(ADDRESSES).forEach(([label, address]) => printRow(label, address));
console.log('\nTest logins\n');
logins.forEach(({ description, secret, username }) => printRow(description, `${username.padEnd(24)}${secret}`));
