export const passwordsFeature = {};
