/** Join and the device check, for a video appointment on the patient's Appointment detail and Home. */
export function VideoVisitActions() {
  return null;
}
