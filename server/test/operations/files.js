import { createUploadedFile, PDF_CONTENT } from '../factories/files.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

export default {
  uploadFile: {
    otherOrganisation: 201,
    otherBranch: 201,
    withoutPermission: 201,
    buildRequest: () => ({ file: { content: PDF_CONTENT, name: 'Scan.pdf' } }),
  },
  downloadFile: {
    ...PROTECTED_RECORD_STATUSES,
    permissions: ['staff.view'],
    async buildRequest(team) {
      const file = await createUploadedFile(team, team.staff, {
        kind: 'fitNote',
        membershipId: team.staff.id,
      });
      return { params: { id: file.id }, privateValues: ['confidential content'] };
    },
  },
};
