export const selfManagementTab = { Action: () => null, Content: () => null };
