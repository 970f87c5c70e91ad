import { computeFlag, isFlagged, isValidReading, pickThresholds } from './readings';

/**
 * @typedef {object} Measure An assignment with every reading of it that the phone knows.
 * @property {object} assignment
 * @property {object[]} readings Latest `takenAt` first. One that the server has not stored has a `queueItem`.
 * @property {object[]} validReadings Without those refused or entered in error.
 * @property {object} [lastReading] The first of `validReadings`.
 */

/** Drops null fields and those that the patient's screens do not use, so that less is encrypted on each write. */
export function compactReading({ enteredOffline, patientId, syncedAt, ...reading }) {
  // The chart uses a reading's thresholds only to place its flag.
  const unusedFields = isFlagged(reading) ? {} : pickThresholds(reading);

  return Object.fromEntries(
    Object.entries(reading).filter(([name, value]) => value !== null && !(name in unusedFields)),
  );
}

function buildQueuedReading(queueItem, assignment) {
  const { body } = queueItem.request;

  return { ...body, ...pickThresholds(assignment), flag: computeFlag(body, assignment), queueItem };
}

function sortByLatest(readings) {
  return readings
    .map((reading) => ({ reading, time: Date.parse(reading.takenAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ reading }) => reading);
}

/**
 * Merges compact `storedReadings` with the queue's `readingItems` and pending `errorMarkItems`, of any assignment.
 * @returns {Measure}
 */
export function buildMeasure(assignment, { errorMarkItems, readingItems, storedReadings }) {
  const readingsById = new Map();

  // A stored reading only gains fields, so merging two responses of different ages yields the newer state.
  for (const reading of [...storedReadings, ...assignment.recentReadings]) {
    if (reading.assignmentId === assignment.id) {
      readingsById.set(reading.id, { ...readingsById.get(reading.id), ...reading });
    }
  }
  for (const item of readingItems) {
    const { assignmentId, id } = item.request.body;

    // The stored reading takes precedence: it has the server's flag.
    if (assignmentId === assignment.id && !readingsById.has(id)) {
      readingsById.set(id, buildQueuedReading(item, assignment));
    }
  }
  for (const { createdAt, meta, request } of errorMarkItems) {
    const reading = readingsById.get(meta.readingId);

    if (reading && !reading.enteredInErrorAt) {
      const mark = { enteredInErrorAt: createdAt, enteredInErrorReason: request.body.reason, isErrorMarkPending: true };

      readingsById.set(reading.id, { ...reading, ...mark });
    }
  }

  const readings = sortByLatest([...readingsById.values()]);
  const validReadings = readings.filter(isValidReading);

  return { assignment, lastReading: validReadings[0], readings, validReadings };
}
