export function useWaitingPatientCount() {
  return 0;
}
