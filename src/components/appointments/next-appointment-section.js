/** Home's "Next appointment" heading and card. */
export function NextAppointmentSection() {
  return null;
}
