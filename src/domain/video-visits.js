import { isAppointmentOpen } from './appointments';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './dates';

const VISIT_STATES_BY_PRESENCE = { away: 'away', left: 'left', present: 'waiting' };

/** `early`, `open` or `late`; null when there is nothing to join. The window governs first entry only. */
export function getJoinState({ hasJoined, joinClosesAt, joinOpensAt, mode, status }, now) {
  if (mode !== 'video' || !isAppointmentOpen({ status })) {
    return null;
  }
  if (hasJoined) {
    return 'open';
  }
  if (now < Date.parse(joinOpensAt)) {
    return 'early';
  }
  return now <= Date.parse(joinClosesAt) ? 'open' : 'late';
}

/** completed, missed, inCall, waiting, away, left or notArrived. */
export function getVisitState({ room: { clinician, patient, status } }) {
  if (status !== 'open') {
    return status;
  }
  if (clinician?.presence === 'present') {
    return 'inCall';
  }
  return VISIT_STATES_BY_PRESENCE[patient?.presence] ?? 'notArrived';
}

/** Booked with this clinician, or admitted by them for a colleague. */
export function isOwnVisit({ clinicianId, room }, userId) {
  return clinicianId === userId || room.clinician?.userId === userId;
}

export function listWaitingVisits(visits) {
  return visits.filter((visit) => getVisitState(visit) === 'waiting');
}

/** This clinician's waiting visits whose patient has entered since `previousVisits`. A reconnection is no entry. */
export function listArrivals(previousVisits, visits, userId) {
  const getEntryKey = ({ id, room }) => `${id}:${room.patient?.joinedAt}`;
  const previousKeys = new Set(previousVisits.map(getEntryKey));

  return listWaitingVisits(visits).filter(
    (visit) => isOwnVisit(visit, userId) && !previousKeys.has(getEntryKey(visit)),
  );
}

export function countWaitingMinutes({ room }, now) {
  return Math.max(0, Math.floor((now - Date.parse(room.patient.joinedAt)) / MINUTE_MS));
}

/** "04:12", "1:04:12" */
export function formatCallDuration(durationMs) {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutesAndSeconds = [(elapsedMs % HOUR_MS) / MINUTE_MS, (elapsedMs % MINUTE_MS) / SECOND_MS]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');

  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** The device is unusable for a reason that its owner did not choose in the app. */
export function isDeviceBlocked(deviceStatus) {
  return deviceStatus === 'denied' || deviceStatus === 'unavailable';
}
