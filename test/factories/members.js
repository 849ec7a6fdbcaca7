export function buildMemberSummary(overrides) {
  return {
    id: 'member-2',
    name: 'Tom Hale',
    status: 'active',
    branchIds: ['branch-1'],
    roleName: 'Staff',
    roleLabels: ['Dispenser'],
    hasAccount: true,
    canOpenProfile: true,
    canAdmit: false,
    ...overrides,
  };
}

export function buildMemberProfile(overrides) {
  return {
    ...buildMemberSummary(),
    roleId: 'role-staff',
    isLinkable: false,
    branchNames: ['High Street'],
    joinedDate: '2025-05-12',
    removedDate: null,
    details: {
      phone: '+44 (0) 7700 900123',
      email: 'tom@example.com',
      payrollNumber: null,
      dateOfBirth: null,
    },
    canEditDetails: true,
    canEditAccess: false,
    canRemove: true,
    canReinstate: false,
    canIssuePersonalCode: false,
    canIssueResetCode: false,
    ...overrides,
  };
}

export function buildContract(overrides) {
  return {
    id: 'contract-1',
    startDate: '2025-05-12',
    status: 'current',
    hoursPerWeek: 20,
    annualLeaveDays: 22.4,
    workingWeekdays: [1, 2, 4, 5],
    worksBankHolidays: false,
    ...overrides,
  };
}
