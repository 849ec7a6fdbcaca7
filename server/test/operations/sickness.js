import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createUploadedFile } from '../factories/files.js';
import { MANAGER_LIST_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const dates = { startDate: '2027-01-12', endDate: '2027-01-14' };
const guardedStatuses = { ...PROTECTED_RECORD_STATUSES, permissions: ['staff.view'] };

const createEpisodeParams = async (team) => ({ id: (await createSicknessEpisode(team)).id });

const createEpisodeCase = (body) => ({
  ...guardedStatuses,
  buildRequest: async (team) => ({ params: await createEpisodeParams(team), body }),
});

async function buildFitNoteRequest(team) {
  const file = await createUploadedFile(team, team.owner);
  return { params: await createEpisodeParams(team), body: { fileId: file.id } };
}

export default {
  listTeamSickness: {
    ...MANAGER_LIST_STATUSES,
    buildRequest: async (team) => ({
      privateValues: [(await createSicknessEpisode(team)).id, team.staff.id],
    }),
  },
  listMemberSickness: { ...guardedStatuses, buildRequest: (team) => ({ params: { id: team.staff.id } }) },
  reportSickness: {
    ...guardedStatuses,
    buildRequest: (team) => ({ params: { id: team.staff.id }, body: { ...dates, notes: 'Migraine' } }),
  },
  getSicknessEpisode: createEpisodeCase(),
  setSicknessDates: createEpisodeCase(dates),
  setSicknessNotes: createEpisodeCase({ notes: 'Migraine' }),
  closeSicknessEpisode: createEpisodeCase({ returnDate: '2027-01-15' }),
  deleteSicknessEpisode: createEpisodeCase(),
  restoreSicknessLeave: {
    ...PROTECTED_RECORD_STATUSES,
    async buildRequest(team) {
      await createLeaveRequest(team);
      return { params: await createEpisodeParams(team) };
    },
  },
  addSicknessFitNote: { ...guardedStatuses, buildRequest: buildFitNoteRequest },
  deleteSicknessFitNote: {
    ...guardedStatuses,
    async buildRequest(team) {
      const { params, body } = await buildFitNoteRequest(team);
      await team.owner.client.post(`/sickness/${params.id}/fit-notes`, body);
      return { params: { ...params, ...body } };
    },
  },
};
