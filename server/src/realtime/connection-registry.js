import { canAccessPatient } from '../access/rules.js';

// Patients are indexed by user id only, so a team id never selects a patient's connection.
const listIndexKeys = ({ id, role, teamIds }) => (role === 'clinician' ? [id, ...teamIds] : [id]);

/** The authenticated connections of this instance, indexed by user id and team id. */
export function createConnectionRegistry() {
  const connectionsByKey = new Map();
  let revocationCount = 0;

  function findByKeys(keys) {
    return [...new Set(keys.flatMap((key) => [...(connectionsByKey.get(key) ?? [])]))];
  }

  return {
    add(connection) {
      for (const key of listIndexKeys(connection.actor)) {
        connectionsByKey.set(key, (connectionsByKey.get(key) ?? new Set()).add(connection));
      }
    },

    countRevocation() {
      revocationCount += 1;
    },

    findRecipients({ loginId, patient, teamIds, userId }) {
      if (patient) {
        return findByKeys([patient.id, ...patient.teamIds]).filter(({ actor }) => canAccessPatient(actor, patient));
      }
      return findByKeys(teamIds ?? [userId]).filter(({ actor }) => !loginId || actor.loginId === loginId);
    },

    getRevocationCount: () => revocationCount,

    remove(connection) {
      for (const key of listIndexKeys(connection.actor)) {
        connectionsByKey.get(key).delete(connection);
        if (connectionsByKey.get(key).size === 0) {
          connectionsByKey.delete(key);
        }
      }
    },
  };
}
