export const clinicErrors = {};
