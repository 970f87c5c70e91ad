import { selectSession } from '../store/session-slice';

/** Calls `onSignIn({ isRestored })` and `onSignOut()`, and returns the function that unsubscribes. */
export function observeLogin(store, { onSignIn, onSignOut }) {
  let lastStatus = selectSession(store.getState()).status;

  return store.subscribe(() => {
    const previousStatus = lastStatus;

    lastStatus = selectSession(store.getState()).status;
    if (lastStatus !== previousStatus && lastStatus === 'signedIn') {
      onSignIn({ isRestored: previousStatus !== 'signedOut' });
    } else if (lastStatus !== previousStatus && lastStatus === 'signedOut') {
      onSignOut();
    }
  });
}
