import { leaveCharges, leaveRequests } from '../../src/db/schema/leave.js';
import { sicknessEpisodes } from '../../src/db/schema/sickness.js';
import { loadContractVersions } from '../../src/modules/contracts/contractLookup.js';
import { calculateCharges, sumCharges } from '../../src/modules/leave/leaveDays.js';
import { insertRow } from './rows.js';

const DEFAULT_DATE = '2027-01-13';

function buildAbsence(team, { startDate = DEFAULT_DATE, ...overrides } = {}) {
  return {
    orgId: team.organisation.id,
    membershipId: team.staff.id,
    startDate,
    endDate: startDate,
    createdAt: team.server.context.getCurrentTime(),
    ...overrides,
  };
}

/**
 * Inserts approved annual leave for `team.staff` on Wednesday 13 January 2027, with the charges of their
 * current contract. `endDate` defaults to `startDate`. It opens no shifts.
 */
export async function createLeaveRequest(team, overrides) {
  const { server, organisation } = team;
  const values = buildAbsence(team, { type: 'annual', status: 'approved', ...overrides });
  const versionsByMember = await loadContractVersions(server.context, [values.membershipId]);
  const charges = calculateCharges(
    values,
    versionsByMember.get(values.membershipId),
    organisation.holidayRegion,
  );
  const request = await insertRow(server, leaveRequests, { days: sumCharges(charges), ...values });
  for (const charge of charges.filter(({ chargedDays }) => chargedDays > 0)) {
    await insertRow(server, leaveCharges, { ...charge, leaveRequestId: request.id });
  }
  return request;
}

/** Inserts an open episode for `team.staff` on Wednesday 13 January 2027. `endDate` defaults to `startDate`. */
export function createSicknessEpisode(team, overrides) {
  return insertRow(team.server, sicknessEpisodes, buildAbsence(team, overrides));
}
