import { and, eq, getTableColumns, inArray, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { tasks } from '../../db/schema/tasks.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { canEditTask, canViewTask } from './taskRules.js';

const MAX_DUE_TASK_COUNT = 100;

const owners = alias(memberships, 'owners');
const authors = alias(memberships, 'authors');
const completers = alias(memberships, 'completers');

/** The open tasks of `membershipId` with a deadline before `dayEnd`, earliest first. */
export const buildDueTaskQuery = (db) =>
  db
    .select({ id: tasks.id, title: tasks.title, deadline: tasks.deadline })
    .from(tasks)
    .where(
      and(
        eq(tasks.ownerId, sql.placeholder('membershipId')),
        eq(tasks.status, 'open'),
        lt(tasks.deadline, sql.placeholder('dayEnd')),
      ),
    )
    .orderBy(tasks.deadline, tasks.id)
    .limit(MAX_DUE_TASK_COUNT);

function selectTasksWithNames(db) {
  return db
    .select({
      ...getTableColumns(tasks),
      branchName: branches.name,
      ownerName: owners.name,
      ownerStatus: owners.status,
      authorName: authors.name,
      completerName: completers.name,
    })
    .from(tasks)
    .innerJoin(branches, eq(branches.id, tasks.branchId))
    .innerJoin(owners, eq(owners.id, tasks.ownerId))
    .innerJoin(authors, eq(authors.id, tasks.authorId))
    .leftJoin(completers, eq(completers.id, tasks.completedById));
}

function describeTask(actor, task) {
  const { timezone } = actor.organisation;
  const { id, title, status, branchId, branchName, ownerId, ownerName, authorName, deadline, checklist } =
    task;
  const localDeadline = toLocalDateTime(deadline, timezone);
  return {
    id,
    title,
    status,
    branchId,
    branchName,
    ownerId,
    ownerName,
    authorName,
    deadline,
    checklist,
    hasOwnerLeft: task.ownerStatus !== 'active',
    deadlineDate: localDeadline.date,
    deadlineTime: localDeadline.time,
    completion: task.completedAt && {
      memberName: task.completerName,
      ...toLocalDateTime(task.completedAt, timezone),
    },
    canEdit: canEditTask(actor, task),
  };
}

export async function listTasks(context, actor, { status, branchId, ownerId, cursor }) {
  const query = selectTasksWithNames(context.db).where(
    and(
      eq(tasks.orgId, actor.orgId),
      eq(tasks.status, status),
      or(eq(tasks.ownerId, actor.membershipId), inArray(tasks.branchId, actor.accessibleBranchIds)),
      branchId && eq(tasks.branchId, branchId),
      ownerId && eq(tasks.ownerId, ownerId),
      isAfterCursor(tasks, cursor),
    ),
  );
  const { items, nextCursor } = await selectPage(query, tasks);
  return { items: items.map((task) => describeTask(actor, task)), nextCursor };
}

export async function getTask(context, actor, taskId) {
  const [task] = await selectTasksWithNames(context.db).where(
    and(eq(tasks.id, taskId), eq(tasks.orgId, actor.orgId)),
  );
  if (!task) throw createNotFoundError('task');
  if (!canViewTask(actor, task)) throw createForbiddenError();
  return describeTask(actor, task);
}

/** Converts a row of `buildDueTaskQuery`. */
export function describeDueTask({ id, title, deadline }, currentTime, timezone) {
  return {
    id,
    title,
    deadlineTime: toLocalDateTime(deadline, timezone).time,
    isOverdue: deadline <= currentTime,
  };
}
