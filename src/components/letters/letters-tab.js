export const lettersTab = { Action: () => null, Content: () => null };
