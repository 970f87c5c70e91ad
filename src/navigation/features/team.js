export const teamFeature = {};
