import { createNotification } from '../factories/notifications.js';
import { createPublishedShift } from '../factories/shifts.js';
import { OWN_DATA_STATUSES } from '../support/expectedStatuses.js';

const ownDataCase = { ...OWN_DATA_STATUSES, buildRequest: () => ({}) };

export default {
  listNotifications: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({ privateValues: [(await createNotification(team, team.owner)).title] }),
  },
  countUnreadNotifications: ownDataCase,
  markAllNotificationsRead: {
    otherOrganisation: 204,
    otherBranch: 204,
    withoutPermission: 204,
    buildRequest: () => ({}),
  },
  markNotificationRead: {
    otherOrganisation: 404,
    otherBranch: 404,
    withoutPermission: 404,
    buildRequest: async (team) => ({ params: { id: (await createNotification(team, team.owner)).id } }),
  },
  getNotificationPreferences: ownDataCase,
  saveNotificationPreferences: {
    ...OWN_DATA_STATUSES,
    buildRequest: () => ({ body: { mutedKinds: ['task'], reminderMinutes: 30 } }),
  },
  listShiftReminders: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      caller: team.staff,
      privateValues: [(await createPublishedShift(team)).id],
    }),
  },
  registerDevice: { buildRequest: () => ({ body: { pushToken: 'push-token-1', platform: 'ios' } }) },
};
