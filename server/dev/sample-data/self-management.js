export async function seedSelfManagement() {}
