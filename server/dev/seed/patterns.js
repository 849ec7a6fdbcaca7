export async function seedPatterns() {}
