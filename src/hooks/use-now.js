import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { MINUTE_MS } from '../domain/dates';
import { selectClockOffset } from '../store/clock-slice';
import { useRuntime } from './use-runtime';

/** The server's time in milliseconds, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const { getNow, services } = useRuntime();
  const clockOffset = useSelector(selectClockOffset);
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    let timer;

    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (getNow() % intervalMs));
    }

    function updateNow() {
      setNow(getNow());
      scheduleUpdate();
    }

    const unsubscribe = services.appState.subscribe(updateNow);

    // Keeps the initial value unless the offset changed, which saves each list row a second render.
    setNow((previousNow) => (Math.abs(getNow() - previousNow) > 1_000 ? getNow() : previousNow));
    scheduleUpdate();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clockOffset, getNow, intervalMs, services]);

  return now;
}
