import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt, lt } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { lockMemberships } from '../../db/locks.js';
import { amendments } from '../../db/schema/amendments.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createValidationError } from '../../lib/errors.js';
import { formatDate, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { requireTimeDecisionPermission } from '../timeEntries/entryAccess.js';
import { needsReview } from '../timeEntries/entryFlags.js';
import { addTypedEntry, requireAvailableTimes, reviseEntry } from '../timeEntries/entryRevisions.js';
import { broadcastTimeChange } from '../timeEntries/entryStorage.js';
import { pickTimes } from '../timeEntries/entryTimes.js';
import { getEntry } from '../timeEntries/timeEntryLookup.js';
import { describeTimes } from '../timeEntries/timeEntryResponses.js';
import { requirePastTimes, resolveTypedTimes } from '../timeEntries/typedTimes.js';
import { resolveWorkplace } from '../timeEntries/workplaceLookup.js';
import { getAmendment, getProposedTimes } from './amendmentViews.js';

const createDuplicateRequestError = () =>
  createConflictError('amendment_pending', 'You already have a request waiting for those hours.');

function notifyAboutAmendment(tx, actor, amendment, { recipientIds, actionText }) {
  const times = describeTimes(getProposedTimes(amendment), actor.organisation.timezone);
  return notifyMembers(
    tx,
    recipientIds
      .filter((membershipId) => membershipId !== actor.membershipId)
      .map((membershipId) => ({
        membershipId,
        kind: 'time',
        title: `${getFirstName(actor.name)} ${actionText}`,
        body: `${formatDate(times.date)}, ${formatTimeRange(times)}`,
        path: `/amendments/${amendment.id}`,
      })),
  );
}

async function getOwnClosedEntry(tx, actor, entryId) {
  const entry = await getEntry(tx, actor, entryId);
  if (entry.membershipId !== actor.membershipId) throw createForbiddenError();
  if (entry.status === 'open')
    throw createConflictError('entry_open', 'Clock out first, then ask for the change.');
  return entry;
}

async function buildMissingEntry(tx, actor, { branchId, date }, { clockIn }) {
  const { branch } = await resolveWorkplace(tx, actor, { clockIn, date, branchId });
  return { membershipId: actor.membershipId, branchId: branch.id };
}

async function requireNoPendingOverlap(tx, membershipId, { clockIn, clockOut }) {
  const overlapCount = await tx.db.$count(
    amendments,
    and(
      eq(amendments.membershipId, membershipId),
      eq(amendments.status, 'pending'),
      lt(amendments.proposedIn, clockOut),
      gt(amendments.proposedOut, clockIn),
    ),
  );
  if (overlapCount > 0) throw createDuplicateRequestError();
}

export function requestAmendment(context, actor, values) {
  return runTransaction(context, async (tx) => {
    const { membershipId, orgId, organisation } = actor;
    await lockMemberships(tx, [membershipId]);
    const storedEntry = values.timeEntryId && (await getOwnClosedEntry(tx, actor, values.timeEntryId));
    const times = resolveTypedTimes(values, organisation.timezone, storedEntry);
    const entry = storedEntry ?? (await buildMissingEntry(tx, actor, values, times));

    requirePastTimes(times, tx.getCurrentTime());
    if (isDeepStrictEqual(times, pickTimes(entry))) {
      throw createValidationError({ '': 'These are the times already recorded. Change one first.' });
    }
    await requireAvailableTimes(tx, actor, entry, times);
    await requireNoPendingOverlap(tx, membershipId, times);

    const insertQuery = tx.db.insert(amendments).values({
      orgId,
      membershipId,
      branchId: entry.branchId,
      timeEntryId: entry.id,
      date: toLocalDate(times.clockIn, organisation.timezone),
      proposedIn: times.clockIn,
      proposedOut: times.clockOut,
      proposedBreaks: times.breaks,
      reason: values.reason,
      createdAt: tx.getCurrentTime(),
    });
    const [amendment] = await mapConstraintErrors(insertQuery.returning(), {
      amendments_one_pending: createDuplicateRequestError,
    });
    await notifyAboutAmendment(tx, actor, amendment, {
      recipientIds: await listPermissionHolderIds(tx, actor, 'time.approve', [entry.branchId]),
      actionText: storedEntry ? 'asked to amend their hours' : 'asked to add a missing entry',
    });
    broadcastTimeChange(tx, amendment);
    return amendment;
  });
}

/** `requirePermission(actor, amendment)` runs before the lock is taken. */
async function lockPendingAmendment(tx, actor, amendmentId, requirePermission) {
  const unlockedAmendment = await getAmendment(tx, actor, amendmentId);
  requirePermission(actor, unlockedAmendment);
  await lockMemberships(tx, [unlockedAmendment.membershipId]);

  const amendment = await getAmendment(tx, actor, amendmentId);
  if (amendment.status !== 'pending') {
    throw createConflictError('amendment_decided', `This request has already been ${amendment.status}.`);
  }
  return amendment;
}

async function recordDecision(tx, actor, amendment, decision) {
  await tx.db
    .update(amendments)
    .set({
      ...decision,
      previousTimes: amendment.entryTimes,
      deciderId: actor.membershipId,
      decidedAt: tx.getCurrentTime(),
    })
    .where(eq(amendments.id, amendment.id));
  await notifyAboutAmendment(tx, actor, amendment, {
    recipientIds: [amendment.membershipId],
    actionText: `${decision.status} your ${amendment.timeEntryId ? 'amendment' : 'missing entry'}`,
  });
  broadcastTimeChange(tx, amendment);
}

export function approveAmendment(context, actor, amendmentId) {
  return runTransaction(context, async (tx) => {
    const amendment = await lockPendingAmendment(tx, actor, amendmentId, requireTimeDecisionPermission);
    const { timeEntryId, membershipId, branchId, reason } = amendment;
    const times = getProposedTimes(amendment);

    if (timeEntryId) {
      const entry = await getEntry(tx, actor, timeEntryId);
      // The approver has seen the new times but not the entry's flags, which still need their own review.
      await reviseEntry(tx, actor, entry, {
        kind: 'amended',
        times,
        reason,
        isApproved: !needsReview(entry),
      });
    } else {
      await addTypedEntry(tx, actor, { membershipId, branchId, times, reason });
    }
    await recordDecision(tx, actor, amendment, { status: 'approved' });
  });
}

export function rejectAmendment(context, actor, amendmentId, rejectionReason) {
  return runTransaction(context, async (tx) => {
    const amendment = await lockPendingAmendment(tx, actor, amendmentId, requireTimeDecisionPermission);
    await recordDecision(tx, actor, amendment, { status: 'rejected', rejectionReason });
  });
}

function requireRequester(actor, amendment) {
  if (amendment.membershipId !== actor.membershipId) throw createForbiddenError();
}

export function withdrawAmendment(context, actor, amendmentId) {
  return runTransaction(context, async (tx) => {
    const amendment = await lockPendingAmendment(tx, actor, amendmentId, requireRequester);
    await tx.db.delete(amendments).where(eq(amendments.id, amendmentId));
    broadcastTimeChange(tx, amendment);
  });
}
