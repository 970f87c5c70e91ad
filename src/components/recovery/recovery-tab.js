export const recoveryTab = { Action: () => null, Content: () => null };
