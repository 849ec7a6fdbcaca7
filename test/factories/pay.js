export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31', hasEnded: false, lockId: null };
export const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31', hasEnded: true, lockId: null };

const HOURS = { workedMinutes: 1907, overtimeMinutes: 707, bankHolidayMinutes: 0 };
const PAY = { payPence: 41318, unpricedMinutes: 0 };
const ABSENCE = { annualLeaveDays: 2, unpaidLeaveDays: 0, otherLeaveDays: 0, sickDays: 1 };
const MEMBER = { id: 'member-2', name: 'Tom Hale' };

export function buildTimesheetEntry(overrides) {
  return {
    id: 'entry-1',
    date: '2027-01-04',
    startTime: '08:58',
    endTime: '17:28',
    breaks: [],
    breakMinutes: 30,
    workedMinutes: 480,
    lateMinutes: 0,
    status: 'closed',
    flags: [],
    originalTimes: null,
    needsReview: false,
    canApprove: true,
    dailyOvertimeMinutes: 0,
    weeklyOvertimeMinutes: 0,
    isPaidLater: false,
    ...overrides,
  };
}

export function buildTimesheet(overrides) {
  return {
    ...HOURS,
    member: MEMBER,
    period: JANUARY,
    currency: 'GBP',
    pay: PAY,
    entries: [buildTimesheetEntry()],
    lateEntries: [],
    unresolvedCounts: { openEntry: 0, flaggedEntry: 0, amendment: 0, missingEntry: 0 },
    unworkedShifts: [],
    canAddEntry: true,
    canRequestEntry: false,
    ...overrides,
  };
}

/** A summary with one member. `figures` overrides both that member's figures and the totals. */
export function buildPayrollSummary({ figures, ...overrides } = {}) {
  const totals = { ...HOURS, ...PAY, ...ABSENCE, expenses: [], ...figures };
  const line = {
    ...HOURS,
    ratePence: 1300,
    overtimeMultiplier: 1,
    payPence: totals.payPence,
    lateEntryDate: null,
  };
  return {
    period: DECEMBER,
    currency: 'GBP',
    branchNames: ['High Street'],
    members: [
      {
        ...MEMBER,
        ...totals,
        payrollNumber: 'LP104',
        isLeaver: false,
        homeBranchName: null,
        lines: [line],
        records: [],
      },
    ],
    totals,
    lockHistory: [],
    canLock: true,
    canUnlock: false,
    ...overrides,
  };
}

export function buildHoursReport(overrides) {
  const figures = { ...HOURS, ...PAY, ...ABSENCE, plannedMinutes: 1800, ...overrides };
  return {
    fromDate: '2026-12-14',
    toDate: '2027-01-12',
    currency: 'GBP',
    totals: figures,
    weeks: [{ weekStart: '2027-01-04', ...figures }],
    branches: [{ id: 'branch-1', name: 'High Street', ...figures }],
    members: [{ ...MEMBER, ...figures }],
  };
}
