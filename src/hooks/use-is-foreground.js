import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

export function useIsForeground() {
  const { appState } = useServices();
  const [appStateName, setAppStateName] = useState(appState.getState);

  useEffect(() => {
    setAppStateName(appState.getState());
    return appState.subscribe(setAppStateName);
  }, [appState]);

  return appStateName === 'active';
}
