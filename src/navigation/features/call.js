export const callFeature = {};
