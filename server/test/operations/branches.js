import { createBranch } from '../factories/teams.js';
import { OWN_ORGANISATION_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const body = { name: 'Market Square', lat: 53.96, lng: -1.08, radiusM: 200, requireLocation: true };

const buildSecondBranchRequest = async (team) => ({ params: { id: (await createBranch(team)).id } });

export default {
  listBranches: { ...OWN_ORGANISATION_STATUSES, buildRequest: () => ({}) },
  createBranch: { ...OWN_ORGANISATION_STATUSES, otherOrganisation: 201, buildRequest: () => ({ body }) },
  updateBranch: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.branch.id }, body }),
  },
  setMinCover: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.branch.id }, body: { minCover: { 1: 2 } } }),
  },
  archiveBranch: { ...PROTECTED_RECORD_STATUSES, buildRequest: buildSecondBranchRequest },
  restoreBranch: { ...PROTECTED_RECORD_STATUSES, buildRequest: buildSecondBranchRequest },
};
