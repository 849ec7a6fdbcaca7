import { addDays } from '../../src/lib/dates';

/** A published shift of Tom Hale on Wednesday 13 January 2027, as an editor receives it. */
export function buildRotaShift(overrides) {
  return {
    id: 'shift-1',
    membershipId: 'member-2',
    date: '2027-01-13',
    startTime: '09:00',
    endTime: '17:00',
    start: '2027-01-13T09:00:00.000Z',
    end: '2027-01-13T17:00:00.000Z',
    breakMin: 30,
    minutes: 450,
    label: 'Dispenser',
    note: '',
    state: 'published',
    version: 1,
    canReassign: true,
    isAssigneeAway: false,
    ...overrides,
  };
}

export function buildRotaMember(overrides) {
  return {
    id: 'member-2',
    name: 'Tom Hale',
    roleLabel: 'Dispenser',
    isAssignable: true,
    hours: { plannedMinutes: 0, thresholdMinutes: 1200, overtimeMinutes: 0 },
    absences: [],
    otherBranchShifts: [],
    ...overrides,
  };
}

/** High Street's working copy, with rows for Amara, Priya and Tom, and one shift. */
export function buildRotaWeek({ weekStart = '2027-01-11', ...overrides } = {}) {
  return {
    id: 'week-1',
    branchId: 'branch-1',
    weekStart,
    status: 'published',
    publishedAt: '2027-01-01T16:00:00.000Z',
    canEdit: true,
    days: Array.from({ length: 7 }, (_, dayIndex) => ({
      date: addDays(weekStart, dayIndex),
      bankHoliday: null,
      assignedCount: 0,
      requiredCount: 0,
      unfilledCount: 0,
      isGap: false,
    })),
    members: [
      buildRotaMember({ id: 'member-3', name: 'Amara Osei' }),
      buildRotaMember({ id: 'member-1', name: 'Priya Nair', roleLabel: 'Pharmacist' }),
      buildRotaMember(),
    ],
    shifts: [buildRotaShift()],
    draft: { changeCount: 0, notifiedCount: 0 },
    ...overrides,
  };
}
