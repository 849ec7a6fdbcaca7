import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { pressButton, pressControl } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const buildItem = (values) => ({
  detail: '',
  memberName: null,
  date: '2027-01-13',
  canApprove: true,
  urgency: 'waiting',
  ...values,
});

const gapItem = buildItem({
  kind: 'gap',
  id: 'gap-1',
  urgency: 'urgent',
  title: 'Tomorrow is 1 short',
  path: '/find-cover?shiftId=shift-1',
  canApprove: false,
});
const expenseItem = buildItem({
  kind: 'expense',
  id: 'expense-1',
  title: 'Expense · £18.40',
  path: '/expenses/expense-1',
});

beforeEach(async () => {
  apiMock.onGet('/actions').reply(200, [gapItem, expenseItem]);
  await renderApp({ profile: buildManagerProfile(), path: '/actions' });
});

it('shows the item count on the tab', async () => {
  expect(await screen.findByRole('tab', { name: 'Actions, 2 waiting' })).toBeVisible();
});

it('filters the list by kind', async () => {
  await pressControl('radio', 'Expenses 1');

  expect(screen.queryByText(gapItem.title)).toBeNull();
});

it('removes an item that is approved in the list', async () => {
  await screen.findByText(expenseItem.title);
  apiMock.onGet('/actions').reply(() => new Promise(() => {}));
  apiMock.onPost(/^\/expenses\/expense-1\//).reply(200, { id: 'expense-1' });

  await pressButton(`Approve ${expenseItem.title}`);

  expect(await screen.findByRole('radio', { name: 'All 1' })).toBeVisible();
});

it('ignores an approval immediately after another', async () => {
  const nextItem = { ...expenseItem, id: 'expense-2', title: 'Expense · £90.00' };
  await screen.findByText(expenseItem.title);
  apiMock.onGet('/actions').reply(200, [nextItem]);
  apiMock.onPost(/^\/expenses\//).reply(200, { id: 'expense-1' });
  await pressButton(`Approve ${expenseItem.title}`);

  await pressButton(`Approve ${nextItem.title}`);

  expect(apiMock.history.post.filter(({ url }) => url.startsWith('/expenses/'))).toHaveLength(1);
});

it("shows the server's reason when an approval is refused", async () => {
  apiMock
    .onPost(/^\/expenses\/expense-1\//)
    .reply(409, { code: 'already_decided', message: 'Already decided.' });

  await pressButton(`Approve ${expenseItem.title}`);

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});
