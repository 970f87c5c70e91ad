/** `{ percentage, caption }` of the patient's plan, such as "Day 16 after your knee replacement"; null without one. */
export function useRecoverySummary() {
  return null;
}
