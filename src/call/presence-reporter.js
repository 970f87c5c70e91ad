export const PRESENCE_INTERVAL_MS = 5_000;

/**
 * Calls `sendReport` at once on `report()`, and again PRESENCE_INTERVAL_MS after each result. Only the latest
 * request's result is used, so an older state of the room never replaces a newer one.
 */
export function createPresenceReporter({ onRefusal, onResponse, sendReport }) {
  let latestRequestId = 0;
  let isStopped = false;
  let timer;

  async function report() {
    if (isStopped) {
      return;
    }
    clearTimeout(timer);
    latestRequestId += 1;

    const requestId = latestRequestId;
    const { error, response } = await sendReport().then(
      (value) => ({ response: value }),
      (cause) => ({ error: cause }),
    );

    if (isStopped || requestId !== latestRequestId) {
      return;
    }
    timer = setTimeout(report, PRESENCE_INTERVAL_MS);
    if (response) {
      onResponse(response);
    } else if (error.kind === 'refusal') {
      onRefusal();
    }
  }

  return {
    report,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
