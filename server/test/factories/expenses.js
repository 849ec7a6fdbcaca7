import { expenses } from '../../src/db/schema/expenses.js';
import { createUploadedFile } from './files.js';
import { insertRow } from './rows.js';

const DEFAULT_VALUES = {
  date: '2027-01-11',
  amount: 18.4,
  category: 'travel',
  note: 'Taxi to the wholesaler',
};

/** The request body of an expense, with a receipt that `member` has uploaded. */
export async function buildExpenseBody(team, member, overrides) {
  const receipt = await createUploadedFile(team, member);
  return { ...DEFAULT_VALUES, receiptFileId: receipt.id, ...overrides };
}

/** Inserts a pending expense of `team.staff`, with its receipt. */
export async function createExpense(team, overrides) {
  const values = { ...DEFAULT_VALUES, membershipId: team.staff.id, status: 'pending', ...overrides };
  const { membershipId, status, date } = values;
  const receipt = await createUploadedFile(team, { id: membershipId }, { kind: 'receipt', membershipId });

  return insertRow(team.server, expenses, {
    orgId: team.organisation.id,
    currency: team.organisation.currency,
    receiptFileId: receipt.id,
    createdAt: receipt.createdAt,
    ...(status !== 'pending' && { deciderId: team.owner.id, decidedAt: receipt.createdAt }),
    ...(status === 'approved' && { payDate: date }),
    ...(status === 'rejected' && { reason: 'Not a work journey' }),
    ...values,
  });
}
