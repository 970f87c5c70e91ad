export const resourceLibraryTab = { Action: () => null, Content: () => null };
