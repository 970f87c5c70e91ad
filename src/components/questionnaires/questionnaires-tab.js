export const questionnairesTab = { Action: () => null, Content: () => null };
