export function buildSwapShift(overrides) {
  return {
    id: 'shift-1',
    date: '2027-01-13',
    startTime: '09:00',
    endTime: '17:00',
    start: '2027-01-13T09:00:00.000Z',
    end: '2027-01-13T17:00:00.000Z',
    label: 'Pharmacist',
    branchName: 'High Street',
    ...overrides,
  };
}

/** Tom's offer of a shift to the member of `buildProfile`. */
export function buildSwap(overrides) {
  return {
    id: 'swap-1',
    kind: 'giveAway',
    status: 'offered',
    fromMember: { id: 'member-2', name: 'Tom Hale' },
    toMember: { id: 'member-1', name: 'Priya Nair' },
    fromShift: buildSwapShift(),
    toShift: null,
    needsApproval: false,
    createdAt: '2027-01-12T09:00:00.000Z',
    canAccept: false,
    canApprove: false,
    canDecline: false,
    canCancel: false,
    warnings: [],
    ...overrides,
  };
}
