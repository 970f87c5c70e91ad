export function useUnreadLetterCount() {
  return 0;
}
