export const createFakeReminderService = () => ({ replaceReminders: jest.fn(async () => {}) });
