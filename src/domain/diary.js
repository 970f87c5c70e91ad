export const MAX_SEVERITY = 10;
export const MAX_SYMPTOM_COUNT = 20;

const getSortKey = ({ date, id, syncedAt }) => `${date} ${syncedAt} ${id}`;

/** One entry per id, in the server's order. A later element of `entries` replaces an earlier one with the same id. */
export function mergeDiaryEntries(entries) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  return [...entriesById.values()].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

/** The highest severity of each date as `{ date, severity }`, oldest first, ignoring removed `entries` (latest first). */
export function listDailySeverities(entries) {
  const severitiesByDate = new Map();

  entries
    .filter(({ removedAt }) => !removedAt)
    .forEach(({ date, severity }) => {
      severitiesByDate.set(date, Math.max(severity, severitiesByDate.get(date) ?? 0));
    });
  return [...severitiesByDate].map(([date, severity]) => ({ date, severity })).reverse();
}

/** "itching, dry mouth" to `['itching', 'dry mouth']`. */
export function splitSymptoms(text) {
  return text
    .split(/[,;\n]/)
    .map((symptom) => symptom.trim())
    .filter(Boolean);
}
