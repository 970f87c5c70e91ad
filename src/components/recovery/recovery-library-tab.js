export const recoveryLibraryTab = { Action: () => null, Content: () => null };
