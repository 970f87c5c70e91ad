export const filesFeature = {};
