export const recoveryFeature = {};
