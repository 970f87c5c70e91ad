import { AppState } from 'react-native';

/** States are active, inactive (iOS only) and background. In a browser they follow the page's visibility. */
export const appState = {
  getState: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);

    return () => subscription.remove();
  },
};
