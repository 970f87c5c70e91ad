export const appointmentsTab = { Action: () => null, Content: () => null };
