import { beforeEach, describe, expect, it } from 'vitest';
import { buildTaskBody, createTask } from '../factories/tasks.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const putTask = (caller, task, overrides) =>
  caller.client.put(`/tasks/${task.id}`, { ...task, ...overrides });
const putStatus = (caller, task, status) => caller.client.put(`/tasks/${task.id}/status`, { status });
const tickItem = (caller, task, item) =>
  caller.client.put(`/tasks/${task.id}/checklist/${item.id}`, { done: true });

describe('POST /tasks', () => {
  it("resolves the deadline in the organisation's time zone", async () => {
    const task = await createTask(team, { deadlineDate: '2027-07-12', deadlineTime: '00:30' });

    expect(task).toMatchObject({
      deadline: '2027-07-11T23:30:00.000Z',
      deadlineDate: '2027-07-12',
      deadlineTime: '00:30',
    });
  });

  it('notifies the owner', async () => {
    const task = await createTask(team);

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      {
        title: 'New task from Olivia',
        body: 'Date-check the shelves, due Wed 13 Jan at 17:00',
        path: `/tasks/${task.id}`,
      },
    ]);
  });

  it('lets a member without flags create and edit a task for themselves', async () => {
    expect(await createTask(team, { author: team.staff })).toMatchObject({
      ownerId: team.staff.id,
      canEdit: true,
    });
  });

  it('returns a field error for an owner at another branch', async () => {
    const owner = await createMember(team, { branchIds: [(await createBranch(team)).id] });

    const response = await team.owner.client.post('/tasks', buildTaskBody(team, { ownerId: owner.id }));

    expect(response.body.fieldErrors).toEqual({ ownerId: 'Choose someone who works at this branch.' });
  });
});

describe('GET /tasks', () => {
  it('filters by status, owner and branch', async () => {
    const otherBranch = await createBranch(team);
    const expectedTask = await createTask(team, { ownerId: team.owner.id });
    await createTask(team);
    await createTask(team, { ownerId: team.owner.id, branchId: otherBranch.id });
    await putStatus(team.owner, await createTask(team, { ownerId: team.owner.id }), 'done');

    const response = await team.owner.client.get('/tasks', {
      status: 'open',
      ownerId: team.owner.id,
      branchId: team.branch.id,
    });

    expect(response.body.items).toEqual([expectedTask]);
  });
});

describe('PUT /tasks/:id', () => {
  it('keeps a tick made after the editor loaded the task', async () => {
    const task = await createTask(team);
    const [firstItem, secondItem] = task.checklist;
    await tickItem(team.staff, task, firstItem);

    const response = await putTask(team.manager, task, {
      checklist: [secondItem, { text: 'Stockroom' }, { ...firstItem, text: 'Top two shelves' }],
    });

    expect(response.body.checklist).toMatchObject([
      { text: 'Bottom shelf', done: false },
      { text: 'Stockroom', done: false },
      { text: 'Top two shelves', done: true },
    ]);
  });

  it('assigns a new id to an item that repeats an id', async () => {
    const task = await createTask(team);

    const { body } = await putTask(team.manager, task, { checklist: [task.checklist[0], task.checklist[0]] });

    expect(body.checklist[1].id).not.toBe(body.checklist[0].id);
  });

  it('notifies the owner of a changed deadline', async () => {
    const task = await createTask(team, { author: team.staff });

    await putTask(team.manager, task, { deadlineTime: '12:00' });

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Task deadline changed' },
    ]);
  });

  it('returns 403 when the owner edits a task that a manager set', async () => {
    expect((await putTask(team.staff, await createTask(team))).status).toBe(403);
  });

  it('returns 403 when a member without rota.edit reassigns their own task', async () => {
    const task = await createTask(team, { author: team.staff });

    expect((await putTask(team.staff, task, { ownerId: team.manager.id })).status).toBe(403);
  });

  it('stays editable after the owner was removed', async () => {
    const task = await createTask(team);
    await team.manager.client.post(`/members/${team.staff.id}/remove`);

    const response = await putTask(team.manager, task, { title: 'Check the dates' });

    expect(response.body).toMatchObject({ title: 'Check the dates', hasOwnerLeft: true });
  });
});

describe('PUT /tasks/:id/checklist/:itemId', () => {
  it('keeps every tick when two members tick different items concurrently', async () => {
    const task = await createTask(team, {
      checklist: Array.from({ length: 8 }, (_, index) => ({ text: `Shelf ${index}` })),
    });

    await Promise.all(
      task.checklist.map((item, index) => tickItem(index % 2 ? team.staff : team.manager, task, item)),
    );

    const { body } = await team.staff.client.get(`/tasks/${task.id}`);
    expect(body.checklist.filter(({ done }) => done)).toHaveLength(8);
  });

  it('returns 409 for an item that an edit removed', async () => {
    const task = await createTask(team);
    await putTask(team.manager, task, { checklist: [] });

    expect((await tickItem(team.staff, task, task.checklist[0])).status).toBe(409);
  });
});

describe('PUT /tasks/:id/status', () => {
  it('records the first completion and notifies the author once', async () => {
    const task = await createTask(team);
    await putStatus(team.staff, task, 'done');

    const response = await putStatus(team.manager, task, 'done');

    expect(response.body.completion).toEqual({ memberName: 'Tom Hale', date: '2027-01-12', time: '09:41' });
    expect(await listMemberNotifications(server, team.owner)).toMatchObject([
      { title: 'Tom finished a task' },
    ]);
  });

  it('clears the completion when the task is reopened', async () => {
    const task = await createTask(team);
    await putStatus(team.staff, task, 'done');

    expect((await putStatus(team.staff, task, 'open')).body).toMatchObject({
      status: 'open',
      completion: null,
    });
  });
});

describe('tasksDueToday of GET /me/week', () => {
  it("lists the actor's open tasks up to the end of the local day", async () => {
    await createTask(team, { title: 'Due tonight', deadlineDate: '2027-01-12', deadlineTime: '23:59' });
    await createTask(team, { title: 'Due yesterday', deadlineDate: '2027-01-11' });
    await createTask(team, { deadlineDate: '2027-01-13', deadlineTime: '00:00' });
    await createTask(team, { deadlineDate: '2027-01-12', ownerId: team.manager.id });
    await putStatus(team.staff, await createTask(team, { deadlineDate: '2027-01-12' }), 'done');
    const { body } = await team.staff.client.get('/me/week');

    expect(body.tasksDueToday).toMatchObject([
      { title: 'Due yesterday', isOverdue: true },
      { title: 'Due tonight', deadlineTime: '23:59', isOverdue: false },
    ]);
  });
});
