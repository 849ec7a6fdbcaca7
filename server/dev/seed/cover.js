export async function seedCover() {}
