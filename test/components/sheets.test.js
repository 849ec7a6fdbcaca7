import { act, screen } from '@testing-library/react-native';
import { buildExpense } from '../factories/expenses';
import { buildProfile } from '../factories/profiles';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, openDeepLink, renderApp } from '../support/renderApp';

beforeEach(async () => {
  apiMock.onGet('/expenses/expense-1').reply(200, buildExpense({ canApprove: true }));
  apiMock
    .onGet('/expenses/expense-2')
    .reply(200, buildExpense({ id: 'expense-2', note: 'Stamps', canApprove: true }));
  await renderApp({
    profile: buildProfile({ permissions: ['expense.approve'] }),
    path: '/expenses/expense-2',
  });
  await screen.findByText('Stamps');
  await openDeepLink('/expenses/expense-1');
  await pressButton('Reject');
  await fillField('Reason', 'Not for work');
});

it('hides a sheet when a link opens another screen', async () => {
  await openDeepLink('/inbox');

  expect(screen.queryByText('Reject this expense?', { includeHiddenElements: true })).toBeNull();
});

it('restores a hidden sheet with its values when its screen is focused again', async () => {
  await openDeepLink('/inbox');

  await pressButton('Back');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Not for work');
});

it('closes a sheet when a link opens another cached record on the same screen', async () => {
  await openDeepLink('/expenses/expense-2');

  expect(await screen.findByText('Stamps')).toBeOnTheScreen();
  expect(screen.queryByText('Reject this expense?')).toBeNull();
});

it('shows a toast when a submission fails after its sheet has closed', async () => {
  let sendResponse;
  apiMock
    .onPost('/expenses/expense-1/reject')
    .reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await pressButton('Reject expense');
  await openDeepLink('/expenses/expense-2');

  await act(async () => sendResponse([409, { code: 'expense_not_pending', message: 'Already decided.' }]));

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});
