export const readingsTab = { Action: () => null, Content: () => null };
