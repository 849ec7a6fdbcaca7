import { act, screen } from '@testing-library/react-native';
import { getFakeSocket } from '../fakes/socket';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  setOnline,
  waitForCachePersistence,
} from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function buildTask({ deadlineDate = '2027-01-13', ...overrides } = {}) {
  return {
    id: 'task-1',
    title: 'Date-check the shelves',
    status: 'open',
    branchId: 'branch-1',
    branchName: 'High Street',
    ownerId: 'member-1',
    ownerName: 'Priya Nair',
    hasOwnerLeft: false,
    authorName: 'Priya Nair',
    deadline: `${deadlineDate}T17:00:00.000Z`,
    deadlineDate,
    deadlineTime: '17:00',
    checklist: [
      { id: 'item-1', text: 'Top shelf', done: false },
      { id: 'item-2', text: 'Bottom shelf', done: true },
    ],
    completion: null,
    canEdit: true,
    ...overrides,
  };
}

const overdueTask = buildTask({ id: 'task-2', title: 'Order vaccines', deadlineDate: '2027-01-11' });
const colleagueTask = buildTask({
  id: 'task-3',
  title: 'Test the alarm',
  ownerId: 'member-2',
  deadlineDate: '2027-01-20',
});

const listTaskTitles = async () =>
  (await screen.findAllByRole('checkbox')).map((checkbox) => checkbox.props.accessibilityLabel);

beforeEach(() => {
  apiMock
    .onGet('/tasks')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [overdueTask], nextCursor: null }
        : { items: [buildTask(), colleagueTask], nextCursor: 'page-2' },
    ]);
  apiMock.onAny('/tasks/task-1').reply(200, buildTask());
});

describe('task list', () => {
  it('filters the tasks of all pages by owner and due date, in deadline order', async () => {
    await renderApp({ path: '/tasks' });
    expect(await listTaskTitles()).toEqual(['Order vaccines', 'Date-check the shelves']);

    await pressControl('tab', 'Everyone');
    expect(await listTaskTitles()).toEqual(['Order vaccines', 'Date-check the shelves', 'Test the alarm']);

    await pressControl('radio', 'Overdue 1');
    expect(await listTaskTitles()).toEqual(['Order vaccines']);
  });

  it("shows a task's checklist after an offline cold start", async () => {
    await renderApp({ path: '/tasks' });
    await waitForCachePersistence();
    screen.unmount();
    await setOnline(false);

    await renderApp({ path: '/tasks/task-1' });

    expect(await screen.findByRole('checkbox', { name: 'Bottom shelf' })).toBeChecked();
  });
});

describe('checklist tick', () => {
  it('stays visible through a refetch while its request is pending', async () => {
    apiMock.onPut('/tasks/task-1/checklist/item-1').reply(() => new Promise(() => {}));
    await renderApp({ path: '/tasks/task-1' });
    await pressControl('checkbox', 'Top shelf');

    await act(async () => getFakeSocket().emit('change', { topics: ['tasks'] }));
    await advanceTime(100);

    expect(screen.getByRole('checkbox', { name: 'Top shelf' })).toBeChecked();
  });

  it('is reverted with a message when offline', async () => {
    await renderApp({ path: '/tasks/task-1' });
    await screen.findByText('Top shelf');
    await setOnline(false);

    await pressControl('checkbox', 'Top shelf');
    await advanceTime(100);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Top shelf' })).not.toBeChecked();
  });
});

describe('task editor', () => {
  it('sends item ids without done values, and omits blank items', async () => {
    await renderApp({ path: '/tasks/task-1/edit' });
    await pressButton('Remove item 1');
    await pressButton('Add item');
    await fillField('Item 2', 'Stockroom');
    await pressButton('Add item');

    await pressButton('Save task');

    expect(listRequestBodies('put', '/tasks/task-1')[0].checklist).toEqual([
      { id: 'item-2', text: 'Bottom shelf' },
      { text: 'Stockroom' },
    ]);
  });

  it('has no owner field without rota.edit', async () => {
    await renderApp({ path: '/tasks/new' });

    await screen.findByLabelText('What needs doing');

    expect(screen.queryByTestId('Task owner select')).toBeNull();
  });
});
