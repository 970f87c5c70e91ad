import { api } from '../store/api/api';
import { buildChangeTags, TOPICS } from '../store/api/tags';

const THROTTLE_MS = 300;

/** Refetches the queries of an event's topic: the first event at once, and a burst once per interval. */
export function createEventInvalidator(dispatch) {
  let pendingTags = [];
  let timer = null;

  function invalidatePendingTags() {
    timer = null;
    if (pendingTags.length > 0) {
      dispatch(api.util.invalidateTags(pendingTags));
      pendingTags = [];
      timer = setTimeout(invalidatePendingTags, THROTTLE_MS);
    }
  }

  return function handleEvent({ patientId, type }) {
    const [topic] = type.split('.');

    if (TOPICS.includes(topic)) {
      pendingTags.push(...buildChangeTags(topic, patientId));
      if (timer === null) {
        invalidatePendingTags();
      }
    }
  };
}
