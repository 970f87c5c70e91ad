import { EventEmitter } from 'node:events';

import { createNotifyChannel } from './notify-channel.js';

/**
 * Publishes WebSocket events to the sockets of every server instance. Publish after the commit. An event carries ids,
 * never record contents; the part of its `type` before the dot names the data that the app refetches.
 */
export function createEventBus({ database, databaseUrl, logger }) {
  const emitter = new EventEmitter();
  const channel = createNotifyChannel({
    database,
    databaseUrl,
    logger,
    onGap: () => emitter.emit('gap'),
    onMessage: (message) => emitter.emit('message', message),
  });

  function publish(message) {
    emitter.emit('message', message);
    channel.send(message);
  }

  /** To everyone who can access the record of `patient` (`{ id, teamIds }`). Adds `patientId` to the event. */
  function publishToRecord({ id, teamIds }, event) {
    publish({ event: { ...event, patientId: id }, patient: { id, teamIds } });
  }

  /** To the clinicians of these teams. */
  function publishToTeams(teamIds, event) {
    publish({ event, teamIds });
  }

  return {
    /** Closes a user's sockets, or those of one login. A client with a valid login reconnects with its current scope. */
    closeSockets: ({ loginId, userId }) => publish({ close: true, loginId, userId }),
    isConnected: channel.isConnected,
    on: emitter.on.bind(emitter),
    publishToRecord,
    publishToTeams,
    /** To one user, or with `loginId` to one of their logins. */
    publishToUser: ({ loginId, userId }, event) => publish({ event, loginId, userId }),
    publishUserUpdate(user) {
      if (user.role === 'patient') {
        publishToRecord(user, { type: 'user.updated' });
      } else {
        publishToTeams(user.teamIds, { type: 'user.updated' });
      }
    },
    start: channel.start,
    stop: channel.stop,
  };
}
