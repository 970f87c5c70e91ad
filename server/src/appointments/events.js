export function publishAppointmentUpdate(events, { id, patientId, teamIds }) {
  events.publishToRecord({ id: patientId, teamIds }, { appointmentId: id, type: 'appointment.updated' });
}
