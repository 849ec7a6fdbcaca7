import { screen } from '@testing-library/react-native';
import { buildExpense } from '../factories/expenses';
import { buildProfile } from '../factories/profiles';
import { pressButton, pressControl } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const approverProfile = buildProfile({ permissions: ['expense.approve'] });
const pdfReceipt = { id: 'file-2', name: 'Invoice.pdf', contentType: 'application/pdf' };

function renderExpense(overrides, profile) {
  apiMock
    .onGet('/expenses/expense-1')
    .replyOnce(200, buildExpense(overrides))
    .onGet('/expenses/expense-1')
    .timeout();
  return renderApp({ profile, path: '/expenses/expense-1' });
}

describe('expense list', () => {
  beforeEach(() => {
    apiMock
      .onGet('/expenses')
      .reply(({ params }) => [
        200,
        { items: params.scope === 'team' ? [buildExpense()] : [], nextCursor: null },
      ]);
  });

  it('shows staff the empty state and no Team tab', async () => {
    await renderApp({ path: '/expenses' });

    expect(await screen.findByText('No expenses yet')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
  });

  it("lists the team's expenses for an approver", async () => {
    await renderApp({ profile: approverProfile, path: '/expenses' });

    await pressControl('tab', 'Team');

    expect(await screen.findByText('Tom Hale')).toBeVisible();
  });
});

describe('expense detail', () => {
  it('shows an approval from the response, without a refetch', async () => {
    apiMock
      .onPost('/expenses/expense-1/approve')
      .reply(200, buildExpense({ status: 'approved', deciderName: 'Priya Nair', payDate: '2027-01-11' }));
    await renderExpense({ canApprove: true }, approverProfile);

    await pressButton('Approve');

    expect(await screen.findByText('Approved')).toBeVisible();
  });

  it('hides the decision buttons without canApprove', async () => {
    await renderExpense({ canApprove: false }, approverProfile);

    expect(await screen.findByText('Waiting for a manager to decide.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('withdraws an expense after confirmation', async () => {
    apiMock.onDelete('/expenses/expense-1').reply(204);
    await renderExpense({ canWithdraw: true });
    await pressButton('Withdraw expense');

    await pressButton('Withdraw');

    expect(await screen.findByText('Expense withdrawn')).toBeOnTheScreen();
  });

  it('opens a PDF receipt in the system viewer', async () => {
    const bytes = Uint8Array.of(37, 80, 68, 70);
    apiMock.onGet('/files/file-2').reply(200, bytes.buffer, { 'content-type': 'application/pdf' });
    const services = await renderExpense({ receipt: pdfReceipt });

    await pressButton(/^Invoice\.pdf/);

    expect(services.files.openPdf).toHaveBeenCalledWith({ name: 'Invoice.pdf', bytes });
  });

  it("shows the server's message when a download is refused", async () => {
    const errorBytes = Uint8Array.from(
      new TextEncoder().encode('{"code":"forbidden","message":"No permission."}'),
    );
    apiMock
      .onGet('/files/file-2')
      .reply(403, errorBytes.buffer, { 'content-type': 'application/json; charset=utf-8' });
    await renderExpense({ receipt: pdfReceipt });

    await pressButton(/^Invoice\.pdf/);

    expect(await screen.findByText('No permission.')).toBeOnTheScreen();
  });
});
