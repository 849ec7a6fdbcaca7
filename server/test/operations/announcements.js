import { createAnnouncement } from '../factories/announcements.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const announcementCase = {
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ params: { id: (await createAnnouncement(team)).id } }),
};

export default {
  listAnnouncements: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      branchValues: [(await createAnnouncement(team)).id],
      privateValues: ['readCount'],
    }),
  },
  createAnnouncement: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ body: { branchId: team.branch.id, body: 'We close early on Friday.' } }),
  },
  markAnnouncementsRead: {
    otherOrganisation: 204,
    otherBranch: 204,
    withoutPermission: 204,
    buildRequest: async (team) => ({ body: { ids: [(await createAnnouncement(team)).id] } }),
  },
  listAnnouncementReceipts: announcementCase,
  deleteAnnouncement: announcementCase,
};
