export const resourcesFeature = {};
