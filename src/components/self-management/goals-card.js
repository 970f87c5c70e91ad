/** Home's card with today's goals. */
export function GoalsCard() {
  return null;
}
