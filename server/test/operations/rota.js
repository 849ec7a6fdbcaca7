import { buildShiftBody, createDraftShift } from '../factories/shifts.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const draftWeekCase = {
  ...PROTECTED_RECORD_STATUSES,
  async buildRequest(team) {
    await createDraftShift(team, { date: '2027-01-05' });
    return { params: { id: (await createDraftShift(team)).rotaWeekId } };
  },
};

const newShiftCase = {
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: (team) => ({ body: buildShiftBody(team) }),
};

export default {
  getRotaWeek: {
    ...PROTECTED_RECORD_STATUSES,
    permissions: ['rota.edit'],
    withoutPermission: 200,
    buildRequest: async (team) => ({
      query: { branchId: team.branch.id, weekStart: '2027-01-11' },
      privateValues: [(await createDraftShift(team)).id],
    }),
  },
  getDraftDiff: draftWeekCase,
  publishRotaWeek: draftWeekCase,
  discardDraft: draftWeekCase,
  copyLastWeek: draftWeekCase,
  getShiftSuggestions: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.branch.id } }),
  },
  previewShift: newShiftCase,
  createShift: newShiftCase,
  updateShift: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      params: { id: (await createDraftShift(team)).id },
      body: buildShiftBody(team, { version: 1 }),
    }),
  },
  deleteShift: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      params: { id: (await createDraftShift(team)).id },
      query: { version: 1 },
    }),
  },
};
