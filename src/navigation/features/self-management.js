export const selfManagementFeature = {};
