export async function seedJoinCodes() {}
