import { MINUTE_MS } from '../time.js';

const VIEW_ACTION_PATTERN = /\.(viewed|listed)$/;
// Longer than the interval at which an open worklist is audited, so that a day's sight of it is one entry.
const MAX_VIEW_GAP_MS = 90 * MINUTE_MS;

function continuesEntry(event, entry) {
  return (
    VIEW_ACTION_PATTERN.test(event.action) &&
    Date.parse(entry.firstOccurredAt) - Date.parse(event.occurredAt) <= MAX_VIEW_GAP_MS
  );
}

/**
 * Turns `events`, newest first, into at most `limit` entries. One person's repeated views of one section are a single
 * entry; a change is always its own. `groupedCount` is how many of `events` the entries cover.
 */
export function groupEvents(events, limit) {
  const entries = [];
  const openEntries = new Map();
  let groupedCount = 0;

  for (const event of events) {
    const key = `${event.actorId} ${event.action}`;
    const entry = openEntries.get(key);

    if (entry && continuesEntry(event, entry)) {
      entry.count += 1;
      entry.firstOccurredAt = event.occurredAt;
    } else if (entries.length < limit) {
      entries.push({ ...event, count: 1, firstOccurredAt: event.occurredAt });
      openEntries.set(key, entries.at(-1));
    } else {
      break;
    }
    groupedCount += 1;
  }
  return { entries, groupedCount };
}
