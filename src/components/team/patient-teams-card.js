/** The patient's care teams on "Details and access". */
export function PatientTeamsCard() {
  return null;
}
