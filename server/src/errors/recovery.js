export const recoveryErrors = {};
