export async function seedSickness() {}
