import { httpClient } from '../../../api/httpClient';
import { postWithIdempotencyKey } from '../../../api/idempotentRequests';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TaskPage']>} */
export async function fetchTaskPage(params) {
  const { data } = await httpClient.get('/tasks', { params });
  return data;
}

/**
 * Loads every page, so that each filter and each open task also works offline.
 *
 * @returns {Promise<Schemas['Task'][]>}
 */
export async function fetchOpenTasks() {
  const tasks = [];
  let cursor;
  do {
    const page = await fetchTaskPage({ status: 'open', cursor });
    tasks.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return tasks;
}

/** @returns {Promise<Schemas['Task']>} */
export async function fetchTask(taskId) {
  const { data } = await httpClient.get(`/tasks/${taskId}`);
  return data;
}

/**
 * @param {Schemas['TaskBody'] & { id?: string }} task Created when it has no `id`.
 * @returns {Promise<Schemas['Task']>}
 */
export async function saveTask({ id, ...body }) {
  const { data } = await (id ? httpClient.put(`/tasks/${id}`, body) : postWithIdempotencyKey('/tasks', body));
  return data;
}

/**
 * Ticks or unticks the checklist item `itemId`, or without one the whole task.
 *
 * @returns {Promise<Schemas['Task']>}
 */
export async function saveTick({ taskId, itemId, done }) {
  const { data } = await (itemId
    ? httpClient.put(`/tasks/${taskId}/checklist/${itemId}`, { done })
    : httpClient.put(`/tasks/${taskId}/status`, { status: done ? 'done' : 'open' }));
  return data;
}

export async function deleteTask(taskId) {
  await httpClient.delete(`/tasks/${taskId}`);
}
