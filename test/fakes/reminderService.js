export const createFakeReminderService = () => ({});
