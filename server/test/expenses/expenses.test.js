import { beforeEach, describe, expect, it } from 'vitest';
import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';
import { listExpenseActions } from '../../src/modules/expenses/expenseActions.js';
import { buildExpenseBody, createExpense } from '../factories/expenses.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const submitExpense = async (overrides) =>
  team.staff.client.post('/expenses', await buildExpenseBody(team, team.staff, overrides));

async function fetchPayrollExpenses(date) {
  const { body: payroll } = await team.owner.client.get('/payroll', { date });
  return payroll.members.flatMap((member) => member.expenses);
}

describe('submission', () => {
  it("parses a typed amount in the organisation's currency", async () => {
    const response = await submitExpense({ amount: '£12,50' });

    expect(response.body).toMatchObject({
      amount: 12.5,
      currency: 'GBP',
      status: 'pending',
      canApprove: false,
      canWithdraw: true,
    });
  });

  it.each([
    ['amount', '0'],
    ['amount', '1.200'],
    ['amount', '100000.01'],
    ['date', '2027-01-13'],
    ['category', 'fuel'],
  ])('returns a field error for %s %s', async (field, value) => {
    const response = await submitExpense({ [field]: value });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } });
  });

  it('returns 409 when a submission is repeated', async () => {
    const body = await buildExpenseBody(team, team.staff);

    const responses = await Promise.all([
      team.staff.client.post('/expenses', body),
      team.staff.client.post('/expenses', body),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("notifies only the approvers of the member's branch", async () => {
    const otherManager = await createMember(team, {
      role: 'manager',
      branchIds: [(await createBranch(team)).id],
    });

    const { body: expense } = await submitExpense();

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom Hale claimed £18.40', path: `/expenses/${expense.id}` },
    ]);
    expect(await listMemberNotifications(server, otherManager)).toEqual([]);
  });
});

describe('decision', () => {
  it('sets payDate to the expense date on approval', async () => {
    const expense = await createExpense(team, { date: '2026-12-18' });

    const response = await team.manager.client.post(`/expenses/${expense.id}/approve`);

    expect(response.body).toMatchObject({
      status: 'approved',
      payDate: '2026-12-18',
      deciderName: 'Maya Patel',
    });
  });

  it('sets payDate to the approval date when the expense predates the previous period', async () => {
    const expense = await createExpense(team, { date: '2026-11-30' });

    const response = await team.manager.client.post(`/expenses/${expense.id}/approve`);

    expect(response.body.payDate).toBe('2027-01-12');
  });

  it('pays an expense approved after its period was locked once, even after an unlock', async () => {
    const expense = await createExpense(team, { date: '2026-12-18' });
    const { lockId } = await createPeriodLock(team, { startDate: '2026-12-01', endDate: '2026-12-31' });

    await team.manager.client.post(`/expenses/${expense.id}/approve`);
    const unlockResponse = await team.owner.client.post(`/payroll/locks/${lockId}/unlock`);

    expect(unlockResponse.ok).toBe(true);
    expect(await fetchPayrollExpenses('2026-12-01')).toEqual([]);
    expect(await fetchPayrollExpenses('2027-01-01')).toEqual([{ currency: 'GBP', amount: 18.4 }]);
  });

  it('notifies the member of a rejection without quoting the reason', async () => {
    const expense = await createExpense(team);

    await team.manager.client.post(`/expenses/${expense.id}/reject`, { reason: 'Wrong receipt' });

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Maya rejected your £18.40 expense', body: 'Open it to see why.' },
    ]);
  });

  it('returns 400 for a blank rejection reason', async () => {
    const expense = await createExpense(team);

    const response = await team.manager.client.post(`/expenses/${expense.id}/reject`, { reason: ' ' });

    expect(response.body.fieldErrors).toEqual({ reason: 'Give a reason.' });
  });

  it.each([
    ['manager', 403],
    ['owner', 200],
  ])("for the %s's approval of their own expense returns %i", async (memberKey, expectedStatus) => {
    const expense = await createExpense(team, { membershipId: team[memberKey].id });

    const response = await team[memberKey].client.post(`/expenses/${expense.id}/approve`);

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts only one of two concurrent decisions', async () => {
    const expense = await createExpense(team);

    const responses = await Promise.all([
      team.manager.client.post(`/expenses/${expense.id}/approve`),
      team.owner.client.post(`/expenses/${expense.id}/reject`, { reason: 'Wrong receipt' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('withdrawal', () => {
  it('deletes the receipt', async () => {
    const expense = await createExpense(team);

    await team.staff.client.delete(`/expenses/${expense.id}`);

    expect((await team.staff.client.get(`/files/${expense.receiptFileId}`)).status).toBe(404);
  });

  it('returns 409 after approval', async () => {
    const expense = await createExpense(team, { status: 'approved' });

    expect((await team.staff.client.delete(`/expenses/${expense.id}`)).status).toBe(409);
  });

  it('returns 403 for an approver', async () => {
    const expense = await createExpense(team);

    expect((await team.owner.client.delete(`/expenses/${expense.id}`)).status).toBe(403);
  });
});

describe('lists', () => {
  it("omits colleagues' expenses from the default scope", async () => {
    await createExpense(team);
    const ownExpense = await createExpense(team, { membershipId: team.manager.id });

    const response = await team.manager.client.get('/expenses');

    expect(response.body.items).toMatchObject([{ id: ownExpense.id }]);
  });

  it('filters by status', async () => {
    const rejectedExpense = await createExpense(team, { status: 'rejected' });
    await createExpense(team);

    const response = await team.manager.client.get('/expenses', { scope: 'team', status: 'rejected' });

    expect(response.body.items).toMatchObject([{ id: rejectedExpense.id }]);
  });

  it('sums pending amounts exactly, by currency', async () => {
    await createExpense(team, { amount: 0.1 });
    await createExpense(team, { amount: 0.2 });
    await createExpense(team, { amount: 5, currency: 'EUR' });
    await createExpense(team, { status: 'approved' });

    const response = await team.staff.client.get('/expense-totals');

    expect(response.body).toEqual({
      pendingCount: 3,
      pendingAmounts: [
        { currency: 'EUR', amount: 5 },
        { currency: 'GBP', amount: 0.3 },
      ],
    });
  });

  it('lists as actions only the pending expenses that the actor can decide', async () => {
    const expense = await createExpense(team);
    await createExpense(team, { status: 'rejected' });
    await createExpense(team, { membershipId: team.manager.id });
    const { actor } = await resolveAuthSession(server.context, team.manager.tokens.accessToken);

    const actions = await listExpenseActions(server.context, actor, [team.branch.id]);

    expect(actions).toMatchObject([{ id: expense.id, title: 'Expense · £18.40', detail: 'Tom · Travel' }]);
  });
});
