export async function seedLeave() {}
