export async function seedNotifications() {}
