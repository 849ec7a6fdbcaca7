import { createDocument } from '../factories/documents.js';
import { createUploadedFile } from '../factories/files.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const protectedCase = { ...PROTECTED_RECORD_STATUSES, permissions: ['staff.view'] };

export default {
  listDocuments: {
    ...protectedCase,
    buildRequest: async (team) => ({
      params: { id: team.staff.id },
      privateValues: [(await createDocument(team)).title],
    }),
  },
  createDocument: {
    ...protectedCase,
    async buildRequest(team) {
      const file = await createUploadedFile(team, team.owner);
      return { params: { id: team.staff.id }, body: { title: 'Passport', fileId: file.id } };
    },
  },
  deleteDocument: {
    ...protectedCase,
    permissions: ['staff.view', 'rota.edit'],
    buildRequest: async (team) => ({ params: { id: (await createDocument(team)).id } }),
  },
};
