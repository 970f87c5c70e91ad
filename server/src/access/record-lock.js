import { errors } from '../errors/index.js';
import { lockUser } from '../users/queries.js';

/** Locks the patient until the transaction ends, which serialises limit checks, and refuses a revoked patient. */
export async function lockOpenRecord(transaction, patientId) {
  const patient = await lockUser(transaction, patientId);

  if (patient.status === 'revoked') {
    throw errors.recordClosed(`patientId ${patientId} has status revoked`);
  }
  return patient;
}
