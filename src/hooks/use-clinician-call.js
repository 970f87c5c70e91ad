import { createContext, useContext } from 'react';

export const ClinicianCallContext = createContext(null);

/** `{ activeCall, startCall(visit) }`, where `activeCall` is `{ call, visit }` or null. Null for a patient. */
export function useClinicianCall() {
  return useContext(ClinicianCallContext);
}
