import { useMeasures, useReadingCache } from '../../hooks/use-measures';

/** Keeps the cached assignments and readings fresh on every screen. */
export function MonitoringSync() {
  useMeasures();
  useReadingCache();

  return null;
}
