import { createMemoryStorage } from '../memory-storage';

const SIGNED_IN_KEY = 'nearwell.signedIn';

/**
 * Stores no token and no health data. The marker says that the HttpOnly cookie is worth trying; without it, a sign-out
 * that could not reach the server would be undone by a reload.
 */
export function createBrowserPersistence() {
  return {
    clearLogin: async () => localStorage.removeItem(SIGNED_IN_KEY),
    loadLogin: async () => (localStorage.getItem(SIGNED_IN_KEY) ? {} : null),
    open: async () => {},
    saveLogin: async () => localStorage.setItem(SIGNED_IN_KEY, 'true'),
    storage: createMemoryStorage(),
    usesSessionCookie: true,
  };
}
