/** Delivers each tap's data once to the one subscriber. The latest tap without a subscriber waits for the next one. */
export function createTapBuffer() {
  let listener = null;
  let pendingData = null;

  function deliverPendingTap() {
    if (listener && pendingData) {
      const data = pendingData;

      pendingData = null;
      listener(data);
    }
  }

  return {
    emit(data) {
      pendingData = data;
      deliverPendingTap();
    },
    subscribe(nextListener) {
      listener = nextListener;
      deliverPendingTap();
      return () => {
        listener = null;
      };
    },
  };
}
