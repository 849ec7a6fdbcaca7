import { buildTaskBody, createTask } from '../factories/tasks.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const BRANCH_RECORD_STATUSES = { ...PROTECTED_RECORD_STATUSES, withoutPermission: 200 };
const EDITOR_STATUSES = { ...PROTECTED_RECORD_STATUSES, permissions: ['rota.edit'] };

async function buildTaskParams(team) {
  const task = await createTask(team);
  return { id: task.id, itemId: task.checklist[0].id };
}

export default {
  listTasks: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({ branchValues: [(await createTask(team)).id] }),
  },
  createTask: { ...EDITOR_STATUSES, buildRequest: (team) => ({ body: buildTaskBody(team) }) },
  getTask: {
    ...BRANCH_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: await buildTaskParams(team) }),
  },
  updateTask: {
    ...EDITOR_STATUSES,
    buildRequest: async (team) => ({ params: await buildTaskParams(team), body: buildTaskBody(team) }),
  },
  setTaskStatus: {
    ...BRANCH_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: await buildTaskParams(team), body: { status: 'done' } }),
  },
  setTaskItemDone: {
    ...BRANCH_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: await buildTaskParams(team), body: { done: true } }),
  },
  deleteTask: { ...EDITOR_STATUSES, buildRequest: async (team) => ({ params: await buildTaskParams(team) }) },
};
