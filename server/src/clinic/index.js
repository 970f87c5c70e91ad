import { createClinicRoutes } from './clinic-routes.js';
import { deleteClosedRooms } from './room-queries.js';
import { createRoomRoutes } from './room-routes.js';
import { createSignallingListener } from './signalling.js';

export const clinicFeature = {
  createRoutes: (context) => ({ ...createClinicRoutes(context), ...createRoomRoutes(context) }),
  createSocketListener: createSignallingListener,
  jobs: [deleteClosedRooms],
};
