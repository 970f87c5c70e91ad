export const exportFeature = {};
