/** `EntryTimes` in GMT. A null `endTime` is an open entry. */
function buildEntryTimes({ date = '2027-01-11', startTime = '09:00', endTime = '17:00', ...overrides } = {}) {
  const toInstant = (time) => time && `${date}T${time}:00.000Z`;
  return {
    date,
    startTime,
    endTime,
    clockIn: toInstant(startTime),
    clockOut: toInstant(endTime),
    breaks: [],
    breakMinutes: 0,
    workedMinutes: endTime ? 480 : 0,
    ...overrides,
  };
}

export function buildTimeEntry(overrides) {
  const times = buildEntryTimes(overrides);
  return {
    id: 'entry-1',
    membershipId: 'member-1',
    memberName: 'Priya Nair',
    branchId: 'branch-1',
    branchName: 'High Street',
    shiftId: null,
    shift: null,
    lateMinutes: 0,
    status: times.endTime ? 'closed' : 'open',
    offline: false,
    isManual: false,
    flagged: false,
    flags: [],
    flagReason: null,
    distanceM: null,
    needsReview: false,
    isVoided: false,
    isLocked: false,
    originalTimes: null,
    overlappingEntry: null,
    pendingAmendmentId: null,
    history: [],
    version: 1,
    canApprove: false,
    canCorrect: false,
    canRequestAmendment: false,
    ...times,
  };
}

export function buildAmendment(overrides) {
  return {
    id: 'amendment-1',
    membershipId: 'member-2',
    memberName: 'Tom Hale',
    branchName: 'High Street',
    timeEntryId: 'entry-1',
    previousTimes: buildEntryTimes(),
    proposedTimes: buildEntryTimes({ endTime: '18:30', workedMinutes: 570 }),
    reason: 'Stocktake',
    status: 'pending',
    createdDate: '2027-01-11',
    deciderName: null,
    decidedDate: null,
    rejectionReason: '',
    canDecide: false,
    canWithdraw: false,
    ...overrides,
  };
}
