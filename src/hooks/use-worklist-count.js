export function useWorklistCount() {
  return 0;
}
