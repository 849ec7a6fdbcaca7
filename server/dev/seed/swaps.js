export async function seedSwaps() {}
