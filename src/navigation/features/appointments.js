export const appointmentsFeature = {};
