import { randomUUID } from 'node:crypto';
import { hasBranchPermission } from '../../lib/permissions.js';

/** The owner and everyone at the task's branch can read it, tick its items and complete it. */
export const canViewTask = (actor, task) =>
  task.ownerId === actor.membershipId || actor.accessibleBranchIds.includes(task.branchId);

/** Without `rota.edit`, a member can edit or delete only a task that they set for themselves. */
export function canEditTask(actor, task) {
  const isSelfAssigned = task.authorId === actor.membershipId && task.ownerId === actor.membershipId;
  return isSelfAssigned || hasBranchPermission(actor, 'rota.edit', [task.branchId]);
}

/** Takes the text and order from `editedItems` and `done` from `storedItems`, so an edit never reverts a tick. */
export function mergeChecklist(storedItems, editedItems) {
  const unmatchedItems = new Map(storedItems.map((item) => [item.id, item]));
  return editedItems.map(({ id, text }) => {
    const item = unmatchedItems.get(id) ?? { id: randomUUID(), done: false };
    unmatchedItems.delete(id);
    return { ...item, text };
  });
}
