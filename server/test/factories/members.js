export function buildMemberDetailsBody(overrides) {
  return {
    name: 'Tom Hale',
    phone: '07700 900123',
    email: null,
    payrollNumber: 'CP104',
    dateOfBirth: '1998-04-02',
    roleLabels: ['Dispenser'],
    ...overrides,
  };
}

export function buildContractBody(overrides) {
  return {
    startDate: '2027-02-01',
    hoursPerWeek: 30,
    annualLeaveDays: 22.4,
    workingWeekdays: [1, 2, 3, 4],
    ...overrides,
  };
}
