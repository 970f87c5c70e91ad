import { WebSocketServer } from 'ws';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Authenticates sockets against the tables' tokens and sends them scripted events. */
export function attachFakeSockets(httpServer, getTables) {
  const server = new WebSocketServer({ path: '/api/v1/realtime', server: httpServer });

  server.on('connection', (socket) =>
    socket.once('message', (data) => {
      if (getTables().userIdsByAccessToken.has(JSON.parse(data).accessToken)) {
        socket.send(JSON.stringify({ type: 'authenticated' }));
      } else {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    }),
  );

  return {
    dropSockets: () => server.clients.forEach((socket) => socket.terminate()),
    sendEvent: (event) => server.clients.forEach((socket) => socket.send(JSON.stringify(event))),
  };
}
