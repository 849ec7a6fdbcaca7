const LEAVE_YEAR = { startDate: '2026-04-01', endDate: '2027-03-31' };
export const NEXT_LEAVE_YEAR = { startDate: '2027-04-01', endDate: '2028-03-31' };

export function buildLeaveBalance(overrides) {
  return {
    membershipId: 'member-1',
    memberName: 'Priya Nair',
    leaveYear: LEAVE_YEAR,
    leaveYears: [NEXT_LEAVE_YEAR, LEAVE_YEAR],
    contractDays: 25,
    allowanceDays: 25,
    approvedDays: 5.5,
    pendingDays: 2,
    remainingDays: 17.5,
    workingWeekdays: [1, 2, 3, 4, 5],
    worksBankHolidays: false,
    adjustments: [],
    suggestedAdjustment: null,
    canManage: false,
    ...overrides,
  };
}

export function buildLeaveRequest(overrides) {
  return {
    id: 'request-1',
    membershipId: 'member-1',
    memberName: 'Priya Nair',
    type: 'annual',
    status: 'pending',
    startDate: '2027-02-18',
    endDate: '2027-02-19',
    halfStart: false,
    halfEnd: false,
    days: 2,
    proposedStart: null,
    proposedEnd: null,
    proposedHalfStart: false,
    proposedHalfEnd: false,
    proposedDays: null,
    note: '',
    reason: '',
    canDecide: false,
    canAnswer: false,
    canCancel: false,
    canShorten: false,
    deciderName: null,
    dates: [],
    impact: null,
    ...overrides,
  };
}

export function buildLeavePreview(overrides) {
  return {
    days: 1,
    dates: [{ date: '2027-01-20', chargedDays: 1, bankHoliday: null, isRostered: false }],
    opensPreviousNightShift: false,
    balanceEffect: { message: 'Leaves 16.5 days.', isOverBalance: false },
    blocker: null,
    ...overrides,
  };
}

export function buildSicknessEpisode(overrides) {
  return {
    id: 'episode-1',
    membershipId: 'member-1',
    memberName: 'Priya Nair',
    startDate: '2027-01-12',
    endDate: '2027-01-12',
    status: 'open',
    days: 1,
    isFitNoteDue: false,
    notes: '',
    returnDate: null,
    fitNoteDate: null,
    fitNotes: [],
    uncoveredShifts: [],
    restorableLeaveDays: 0,
    canManage: false,
    canClose: false,
    canChangeDates: true,
    canDelete: false,
    canRestoreLeave: false,
    ...overrides,
  };
}
