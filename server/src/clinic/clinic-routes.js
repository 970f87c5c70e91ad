import { findDelayMin, listVisits, listWaitingPatients, saveDelay } from './clinic-queries.js';

export function createClinicRoutes({ clock, config, database, events }) {
  const getClinicTime = () => ({ now: clock.now(), timeZone: config.clinicTimeZone });

  return {
    async getClinic({ actor }, response) {
      const clinicTime = getClinicTime();
      const [delayMin, visits] = await Promise.all([
        findDelayMin(database, actor.id, clinicTime.now),
        listVisits(database, actor.teamIds, clinicTime),
      ]);

      response.json({ delayMin, visits });
    },

    async setClinicDelay({ actor, body: { delayMin } }, response) {
      await saveDelay(database, { clinicianId: actor.id, delayMin }, getClinicTime());
      for (const { appointmentId, userId } of await listWaitingPatients(database, actor.id)) {
        events.publishToUser({ userId }, { appointmentId, patientId: userId, type: 'room.updated' });
      }
      events.publishToUser({ userId: actor.id }, { type: 'room.updated' });
      response.json({ delayMin });
    },
  };
}
