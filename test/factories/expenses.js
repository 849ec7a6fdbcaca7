export const RECEIPT = { id: 'file-1', name: 'Photo.jpg', contentType: 'image/jpeg' };

export function buildExpense(overrides) {
  return {
    id: 'expense-1',
    membershipId: 'member-2',
    memberName: 'Tom Hale',
    date: '2027-01-11',
    amount: 18.4,
    currency: 'GBP',
    category: 'travel',
    note: 'Taxi to the wholesaler',
    receipt: RECEIPT,
    status: 'pending',
    reason: null,
    payDate: null,
    deciderName: null,
    createdAt: '2027-01-11T17:40:00.000Z',
    createdDate: '2027-01-11',
    canApprove: false,
    canWithdraw: false,
    ...overrides,
  };
}
