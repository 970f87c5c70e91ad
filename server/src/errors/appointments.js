export const appointmentErrors = {};
