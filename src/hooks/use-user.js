import { createContext, useContext } from 'react';

// A context instead of a selector: screens unmount in the render that clears the user, so they never read null.
export const UserContext = createContext(null);

/** The signed-in user, or null on the sign-in screens. */
export function useUser() {
  return useContext(UserContext);
}
