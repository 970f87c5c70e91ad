export const selfManagement = {};
