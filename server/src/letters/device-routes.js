import { upsertDevice } from './queries.js';

export function createDeviceRoutes({ database }) {
  return {
    async registerDevice({ actor, body: { platform, pushInterestId } }, response) {
      const device = { loginId: actor.loginId, platform, pushInterestId, userId: actor.id };

      response.status(201).json(await upsertDevice(database, device));
    },
  };
}
