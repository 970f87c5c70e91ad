export const monitoringFeature = {};
