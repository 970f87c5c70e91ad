export async function seedLetters() {}
