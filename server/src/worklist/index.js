export const worklistFeature = {};
