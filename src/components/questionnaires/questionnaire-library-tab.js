export const questionnaireLibraryTab = { Action: () => null, Content: () => null };
