export const reminderService = {};
