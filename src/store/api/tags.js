/** A topic is both a cache tag type and the prefix of the WebSocket events that invalidate it. */
export const TOPICS = [
  'appointment',
  'audit',
  'diary',
  'goal',
  'letter',
  'library',
  'measure',
  'questionnaire',
  'reading',
  'recovery',
  'resource',
  'room',
  'team',
  'user',
];

const ANY_PATIENT = 'any';

/** For `providesTags`. Without `patientId` the query is refetched after a change to any patient's data. */
export function buildQueryTags(topics, patientId = ANY_PATIENT) {
  return topics.map((type) => ({ id: patientId, type }));
}

/** For `invalidatesTags`. Without `patientId` every query of the topic is refetched. */
export function buildChangeTags(topic, patientId) {
  return patientId ? [...buildQueryTags([topic], patientId), ...buildQueryTags([topic])] : [{ type: topic }];
}
