export const browserReminders = {};
