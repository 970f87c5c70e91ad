import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

const FRAME_TIMEOUT_MS = 15_000;

/** Opens a socket that records its frames and is closed when the test ends. */
export async function openSocket(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/v1/realtime`);
  const frames = [];
  const closeCodePromise = new Promise((resolve) => socket.on('close', resolve));
  const listFrames = (type) => frames.filter((frame) => frame.type === type);

  socket.on('message', (data) => frames.push(JSON.parse(data)));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    frames,
    listFrames,
    send: (frame) => socket.send(JSON.stringify(frame)),
    socket,
    waitForClose: () => closeCodePromise,
    /** Resolves to the frame of this type at `index`, which may have arrived already. */
    waitForFrame: (type, index = 0) =>
      vi.waitUntil(() => listFrames(type)[index], { interval: 5, timeout: FRAME_TIMEOUT_MS }),
  };
}

export async function openAuthenticatedSocket(server, user) {
  const socket = await openSocket(server);

  socket.send({ accessToken: user.accessToken, type: 'authenticate' });
  await socket.waitForFrame('authenticated');
  return socket;
}
