import { useClinicianCall } from './use-clinician-call';

/** Whether the clinician is in a video visit on this device. */
export function useIsInCall() {
  return Boolean(useClinicianCall()?.activeCall);
}
