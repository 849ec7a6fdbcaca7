export function buildOwnShift({
  date = '2027-01-12',
  startTime = '10:00',
  endTime = '18:00',
  ...overrides
} = {}) {
  return {
    id: `shift-${date}`,
    membershipId: 'member-1',
    branchId: 'branch-1',
    branchName: 'High Street',
    date,
    startTime,
    endTime,
    start: `${date}T${startTime}:00.000Z`,
    end: `${date}T${endTime}:00.000Z`,
    breakMin: 30,
    minutes: 450,
    label: 'Pharmacist',
    note: '',
    previousTimes: null,
    colleagues: [],
    workedMinutes: null,
    isAway: false,
    ...overrides,
  };
}

export function buildMyWeek(overrides) {
  return {
    shifts: [],
    remainingLeaveDays: 17.5,
    tasksDueToday: [],
    announcements: { unreadCount: 0, latest: null },
    setupProgress: null,
    ...overrides,
  };
}
