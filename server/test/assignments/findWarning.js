import { assessAssignment } from '../../src/modules/assignments/assessAssignment.js';
import { resolveShiftInstants } from '../../src/modules/shifts/shiftTimes.js';

const ORGANISATION = { timezone: 'Europe/London', weeklyThresholdHours: null };
const ACTOR = { membershipId: 'owner-1', permissions: ['staff.view', 'org.admin'] };

export const UNDER_18_MEMBER = { dateOfBirth: '2010-06-01' };

function buildShift(overrides, id) {
  const shift = {
    id,
    date: '2027-01-13',
    startTime: '09:00',
    endTime: '17:00',
    breakMin: 0,
    label: '',
    ...overrides,
  };
  return { ...shift, ...resolveShiftInstants(shift, ORGANISATION.timezone) };
}

/** Assesses Tom for a shift, by default Wednesday 13 January from 09:00 to 17:00, and returns the message of the warning `code`, or null. */
export function findWarning(code, { member, shift, otherShifts = [], ...scheduleOverrides }) {
  const schedule = {
    organisation: ORGANISATION,
    member: {
      id: 'member-1',
      name: 'Tom Hale',
      status: 'active',
      roleLabels: [],
      dateOfBirth: null,
      ...member,
    },
    contractVersions: [],
    absences: [],
    unavailablePeriods: [],
    shifts: otherShifts.map(buildShift),
    ...scheduleOverrides,
  };
  const { warnings } = assessAssignment(schedule, buildShift(shift), { actor: ACTOR });
  return warnings.find((warning) => warning.code === code)?.message ?? null;
}
