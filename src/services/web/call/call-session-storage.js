const KEY = 'callSessionId';

/** An opaque id that survives a reload of this tab alone, so that another tab does not take over the call. */
export const callSessionStorage = {
  clear: () => sessionStorage.removeItem(KEY),
  read: () => sessionStorage.getItem(KEY),
  write: (sessionId) => sessionStorage.setItem(KEY, sessionId),
};
