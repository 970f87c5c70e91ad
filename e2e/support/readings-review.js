import { createMonitoredPatient, saveReading } from '../../server/test/support/monitoring.js';

/** A care group whose patient records blood pressure, flagged above 160. */
export function createBpGroup(server) {
  return createMonitoredPatient(server, { highAlert: 160, type: 'bp' });
}

/** Saves a blood pressure such as "172/95", taken `ageMs` ago. */
export function saveBp(group, text, { ageMs = 0, ...fields } = {}) {
  const [value1, value2] = text.split('/').map(Number);

  return saveReading(group, { takenAt: new Date(Date.now() - ageMs).toISOString(), value1, value2, ...fields });
}

/** Makes the page's WebSocket connections fail. For the `prepare` option of `openTablet`. */
export function refuseSockets(page) {
  return page.routeWebSocket(/realtime/, (socket) => socket.close());
}
