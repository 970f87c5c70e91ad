/** Follows the system clock until `setTime` stops it at an instant. */
export function createFakeClock() {
  let fixedTime = null;

  const now = () => new Date(fixedTime ?? Date.now());

  return {
    advanceTime(milliseconds) {
      fixedTime = now().getTime() + milliseconds;
    },
    now,
    reset() {
      fixedTime = null;
    },
    setTime(instant) {
      fixedTime = new Date(instant).getTime();
    },
  };
}
