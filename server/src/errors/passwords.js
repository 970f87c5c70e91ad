export const passwordErrors = {};
