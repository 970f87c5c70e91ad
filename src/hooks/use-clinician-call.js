import { createContext, useContext } from 'react';

export const ClinicianCallContext = createContext(null);

/** `{ activeCall, startCall(visit), startingVisitId }`, where `activeCall` is `{ call, visit }` or null. */
export function useClinicianCall() {
  return useContext(ClinicianCallContext);
}
