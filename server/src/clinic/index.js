export const clinicFeature = {};
