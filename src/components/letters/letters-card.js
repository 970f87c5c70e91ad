/** Home's card with the unread count. */
export function LettersCard() {
  return null;
}
