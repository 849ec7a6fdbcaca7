import { buildExpenseBody, createExpense } from '../factories/expenses.js';
import { MANAGER_LIST_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const permissions = ['expense.approve'];

async function buildTeamRequest(team) {
  const expense = await createExpense(team, { amount: 731.57 });
  return { query: { scope: 'team' }, privateValues: [expense.note, '731.57'] };
}

async function buildExpenseRequest(team, request) {
  const expense = await createExpense(team);
  return { params: { id: expense.id }, privateValues: [expense.note], ...request };
}

export default {
  listExpenses: { ...MANAGER_LIST_STATUSES, permissions, buildRequest: buildTeamRequest },
  getExpenseTotals: { ...MANAGER_LIST_STATUSES, permissions, buildRequest: buildTeamRequest },
  // The receipt is the Owner's upload, which nobody else can attach.
  submitExpense: {
    otherOrganisation: 404,
    otherBranch: 404,
    withoutPermission: 404,
    buildRequest: async (team) => ({ body: await buildExpenseBody(team, team.owner) }),
  },
  getExpense: { ...PROTECTED_RECORD_STATUSES, permissions, buildRequest: buildExpenseRequest },
  withdrawExpense: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => buildExpenseRequest(team, { caller: team.staff }),
  },
  approveExpense: { ...PROTECTED_RECORD_STATUSES, buildRequest: buildExpenseRequest },
  rejectExpense: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => buildExpenseRequest(team, { body: { reason: 'Not a work journey' } }),
  },
};
