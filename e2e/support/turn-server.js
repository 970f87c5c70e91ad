import { spawn, spawnSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './build-pages.js';
import { expect } from './fixtures.js';

export const isTurnServerInstalled = () => !spawnSync('turnserver', ['--version']).error;

/** A loopback UDP port that answers nothing, like the TURN address of `npm run dev`. */
export async function reserveUdpPort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');

  await once(socket, 'listening');
  return { port: socket.address().port, release: () => new Promise((resolve) => socket.close(resolve)) };
}

/** Runs coturn on loopback with the production configuration, which refuses loopback peers unless `allowsLoopback`. */
export async function startTurnServer({ allowsLoopback, secret }) {
  const directory = await mkdtemp(join(tmpdir(), 'nearwell-turn-'));
  const configPath = join(directory, 'turnserver.conf');
  const productionConfig = await readFile(join(PROJECT_DIRECTORY, 'deploy/turnserver.conf'), 'utf8');
  const { port, release } = await reserveUdpPort();
  const settings = [
    productionConfig.replace(/^(syslog|listening-port=.*)$/gm, ''),
    ...['listening-ip=127.0.0.1', `listening-port=${port}`, 'relay-ip=127.0.0.1', 'no-tcp', 'no-tls'],
    ...['realm=localhost', `static-auth-secret=${secret}`, 'log-file=stdout', 'verbose'],
    ...[`pidfile=${join(directory, 'pid')}`, `userdb=${join(directory, 'users')}`],
    ...(allowsLoopback ? ['allow-loopback-peers', 'allowed-peer-ip=127.0.0.1'] : []),
  ];
  let log = '';

  await writeFile(configPath, `${settings.join('\n')}\n`);
  await release();

  const child = spawn('turnserver', ['-c', configPath], { stdio: ['ignore', 'pipe', 'ignore'] });
  const exitPromise = once(child, 'exit');

  child.stdout.on('data', (data) => {
    log += data;
  });
  await expect.poll(() => log).toContain('UDP listener opened');

  return {
    getLog: () => log,
    pause: () => child.kill('SIGSTOP'),
    resume: () => child.kill('SIGCONT'),
    async stop() {
      child.kill('SIGKILL');
      await exitPromise;
      await rm(directory, { recursive: true });
    },
    url: `turn:127.0.0.1:${port}`,
  };
}
