import { and, eq } from 'drizzle-orm';
import { tasks } from '../../db/schema/tasks.js';
import { runTransaction } from '../../db/transaction.js';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../lib/errors.js';
import { formatDate, getFirstName } from '../../lib/formatting.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { toInstant } from '../../lib/timeZones.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { requireAssignableBranches } from '../members/memberBranches.js';
import { getMember, listAccountHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { getTask } from './taskLookup.js';
import { canEditTask, canViewTask, mergeChecklist } from './taskRules.js';

async function requireAssignableOwner(tx, actor, { branchId, ownerId }) {
  await requireAssignableBranches(tx, actor, [branchId]);
  if (ownerId === actor.membershipId) return;

  requireBranchPermission(actor, 'rota.edit', [branchId]);
  const owner = await getMember(tx, actor, ownerId);
  if (owner.status !== 'active' || !owner.branchIds.includes(branchId)) {
    throw createValidationError({ ownerId: 'Choose someone who works at this branch.' });
  }
}

function buildColumnValues(actor, { deadlineDate, deadlineTime, checklist, ...values }, storedItems) {
  return {
    ...values,
    deadline: toInstant(deadlineDate, deadlineTime, actor.organisation.timezone),
    checklist: mergeChecklist(storedItems, checklist),
  };
}

/** Locks and returns the task row. Throws 403 unless `isAllowed(actor, task)`. */
async function lockTask(tx, actor, taskId, isAllowed) {
  const [task] = await tx.db
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, taskId), eq(tasks.orgId, actor.orgId)))
    .for('update');
  if (!task) throw createNotFoundError('task');
  if (!isAllowed(actor, task)) throw createForbiddenError();
  return task;
}

/** Reaches everyone who can view any of `taskStates`: the task before and after the change. */
async function broadcastTaskChange(tx, actor, taskStates) {
  const branchMemberIds = await listAccountHolderIds(
    tx,
    actor.orgId,
    taskStates.map((task) => task.branchId),
  );
  broadcastToManagers(
    tx,
    actor.orgId,
    ['tasks'],
    [...branchMemberIds, ...taskStates.map((task) => task.ownerId)],
  );
}

async function setTaskValues(tx, actor, storedTask, values) {
  const [task] = await tx.db.update(tasks).set(values).where(eq(tasks.id, storedTask.id)).returning();
  await broadcastTaskChange(tx, actor, [storedTask, task]);
  return getTask(tx, actor, task.id);
}

async function notifyColleague(tx, actor, task, message) {
  if (message.membershipId === actor.membershipId) return;
  await notifyMembers(tx, [{ ...message, kind: 'task', path: `/tasks/${task.id}` }]);
}

function notifyOwner(tx, actor, task, title) {
  const body = `${task.title}, due ${formatDate(task.deadlineDate)} at ${task.deadlineTime}`;
  return notifyColleague(tx, actor, task, { membershipId: task.ownerId, title, body });
}

const notifyNewOwner = (tx, actor, task) =>
  notifyOwner(tx, actor, task, `New task from ${getFirstName(actor.name)}`);

export function createTask(context, actor, values) {
  return runTransaction(context, async (tx) => {
    await requireAssignableOwner(tx, actor, values);
    const [{ id }] = await tx.db
      .insert(tasks)
      .values({
        ...buildColumnValues(actor, values, []),
        orgId: actor.orgId,
        authorId: actor.membershipId,
        createdAt: tx.getCurrentTime(),
      })
      .returning({ id: tasks.id });
    await broadcastTaskChange(tx, actor, [values]);

    const task = await getTask(tx, actor, id);
    await notifyNewOwner(tx, actor, task);
    return task;
  });
}

export function updateTask(context, actor, taskId, values) {
  return runTransaction(context, async (tx) => {
    const storedTask = await lockTask(tx, actor, taskId, canEditTask);
    const hasNewOwner = values.ownerId !== storedTask.ownerId;
    // The other fields stay editable after the owner has left the branch.
    if (hasNewOwner || values.branchId !== storedTask.branchId)
      await requireAssignableOwner(tx, actor, values);

    const task = await setTaskValues(
      tx,
      actor,
      storedTask,
      buildColumnValues(actor, values, storedTask.checklist),
    );
    if (hasNewOwner) {
      await notifyNewOwner(tx, actor, task);
    } else if (task.deadline.getTime() !== storedTask.deadline.getTime()) {
      await notifyOwner(tx, actor, task, 'Task deadline changed');
    }
    return task;
  });
}

export function setChecklistItemDone(context, actor, { taskId, itemId, done }) {
  return runTransaction(context, async (tx) => {
    const storedTask = await lockTask(tx, actor, taskId, canViewTask);
    if (!storedTask.checklist.some((item) => item.id === itemId)) {
      throw createConflictError(
        'checklist_item_removed',
        'Someone has just taken that item off the checklist.',
      );
    }
    const checklist = storedTask.checklist.map((item) => (item.id === itemId ? { ...item, done } : item));
    return setTaskValues(tx, actor, storedTask, { checklist });
  });
}

export function setTaskStatus(context, actor, taskId, status) {
  return runTransaction(context, async (tx) => {
    const storedTask = await lockTask(tx, actor, taskId, canViewTask);
    if (status === storedTask.status) return getTask(tx, actor, taskId);
    if (status === 'open')
      return setTaskValues(tx, actor, storedTask, { status, completedAt: null, completedById: null });

    await notifyColleague(tx, actor, storedTask, {
      membershipId: storedTask.authorId,
      title: `${getFirstName(actor.name)} finished a task`,
      body: storedTask.title,
    });
    return setTaskValues(tx, actor, storedTask, {
      status,
      completedAt: tx.getCurrentTime(),
      completedById: actor.membershipId,
    });
  });
}

export function deleteTask(context, actor, taskId) {
  return runTransaction(context, async (tx) => {
    const storedTask = await lockTask(tx, actor, taskId, canEditTask);
    await tx.db.delete(tasks).where(eq(tasks.id, taskId));
    await broadcastTaskChange(tx, actor, [storedTask]);
  });
}
