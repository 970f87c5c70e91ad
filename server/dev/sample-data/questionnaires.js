export async function seedQuestionnaires() {}
