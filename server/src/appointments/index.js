import { createBookingRoutes } from './booking-routes.js';
import { createChangeRoutes } from './change-routes.js';
import { publishAppointmentUpdate } from './events.js';
import { markMissedAppointments } from './queries.js';

async function closeMissedAppointments({ clock, database, events }) {
  for (const appointment of await markMissedAppointments(database, clock.now())) {
    publishAppointmentUpdate(events, appointment);
  }
}

export const appointmentsFeature = {
  createRoutes: (context) => ({ ...createBookingRoutes(context), ...createChangeRoutes(context) }),
  jobs: [closeMissedAppointments],
};
