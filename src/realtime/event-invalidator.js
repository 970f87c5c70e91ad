import { api, refetchAll, selectHasRetryableQueryError } from '../store/api/api';
import { buildChangeTags, TOPICS } from '../store/api/tags';
import { selectIsReadingOnPhone } from '../store/monitoring-slice';

const THROTTLE_MS = 300;

/** Refetches the queries of an event's topic: the first event at once, and a burst once per interval. */
export function createEventInvalidator({ dispatch, getState }) {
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

  return function handleEvent({ patientId, readingId, type }) {
    const [topic] = type.split('.');
    // The queue stores the server's copy of a reading that it sends, so its event would refetch 90 days for nothing.
    const isOwnReading = type === 'reading.created' && selectIsReadingOnPhone(getState(), readingId);

    // An event is not repeated, so a failed refetch would otherwise leave old data on a screen that says "Live".
    if (type === 'ping' && selectHasRetryableQueryError(getState())) {
      dispatch(refetchAll());
    }
    if (TOPICS.includes(topic) && !isOwnReading) {
      pendingTags.push(...buildChangeTags(topic, patientId));
      if (timer === null) {
        invalidatePendingTags();
      }
    }
  };
}
