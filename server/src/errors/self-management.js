export const selfManagementErrors = {};
