export async function seedRecovery() {}
