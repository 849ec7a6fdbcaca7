export async function seedAnnouncements() {}
