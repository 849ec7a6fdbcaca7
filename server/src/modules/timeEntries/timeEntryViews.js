import { and, eq, getTableColumns } from 'drizzle-orm';
import { amendments } from '../../db/schema/amendments.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { timeEntries, timeEntryChanges } from '../../db/schema/timeEntries.js';
import { createNotFoundError } from '../../lib/errors.js';
import { canDecideForMember, requireViewPermission } from '../../lib/permissions.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { listBranches } from '../branches/branchLookup.js';
import { getMember } from '../members/memberLookup.js';
import { getPublishedShift } from '../shifts/shiftLookup.js';
import { canDecideTime, canViewTime, requireTimeViewPermission } from './entryAccess.js';
import { hasOverlap } from './entryFlags.js';
import { findOverlappingEntry } from './entryTimes.js';
import { buildPlannedTimes } from './shiftMatching.js';
import { getEntry, listNearbyEntries } from './timeEntryLookup.js';
import { describeEntry, describeTimes } from './timeEntryResponses.js';

async function getRelatedValues(context, entryId) {
  const [values] = await context.db
    .select({
      memberName: memberships.name,
      branchName: branches.name,
      shift: {
        start: publishedShifts.start,
        startTime: publishedShifts.startTime,
        endTime: publishedShifts.endTime,
      },
      pendingAmendmentId: amendments.id,
    })
    .from(timeEntries)
    .innerJoin(memberships, eq(memberships.id, timeEntries.membershipId))
    .innerJoin(branches, eq(branches.id, timeEntries.branchId))
    .leftJoin(publishedShifts, eq(publishedShifts.id, timeEntries.shiftId))
    .leftJoin(amendments, and(eq(amendments.timeEntryId, timeEntries.id), eq(amendments.status, 'pending')))
    .where(eq(timeEntries.id, entryId));
  return values;
}

async function listHistory(context, entryId, timezone) {
  const changes = await context.db
    .select({ ...getTableColumns(timeEntryChanges), authorName: memberships.name })
    .from(timeEntryChanges)
    .innerJoin(memberships, eq(memberships.id, timeEntryChanges.authorId))
    .where(eq(timeEntryChanges.timeEntryId, entryId))
    .orderBy(timeEntryChanges.id);
  return changes.map(({ timeEntryId, authorId, previousTimes, newTimes, ...change }) => ({
    ...change,
    ...toLocalDateTime(change.createdAt, timezone),
    previousTimes: previousTimes && describeTimes(previousTimes, timezone),
    newTimes: newTimes && describeTimes(newTimes, timezone),
  }));
}

async function describeOverlappingEntry(context, actor, entry) {
  if (!hasOverlap(entry) || entry.voidedAt) return null;
  const nearbyEntries = await listNearbyEntries(context, entry.membershipId, entry.clockIn, entry.clockOut);
  const otherEntry = findOverlappingEntry(
    entry,
    nearbyEntries.filter((other) => canViewTime(actor, other)),
  );
  return otherEntry ? describeEntry(actor, otherEntry) : null;
}

export async function getEntryDetail(context, actor, entryId) {
  const entry = await getEntry(context, actor, entryId);
  requireTimeViewPermission(actor, entry);
  const relatedValues = await getRelatedValues(context, entryId);
  const isChangeable = !entry.isLocked && !entry.voidedAt;
  const isOwnClosedEntry = entry.membershipId === actor.membershipId && entry.status !== 'open';

  return {
    ...describeEntry(actor, entry),
    ...relatedValues,
    overlappingEntry: await describeOverlappingEntry(context, actor, entry),
    history: await listHistory(context, entryId, actor.organisation.timezone),
    canCorrect: isChangeable && canDecideTime(actor, entry),
    canRequestAmendment: isChangeable && isOwnClosedEntry && !relatedValues.pendingAmendmentId,
  };
}

/** Returns what the form for a new entry starts from. */
export async function getEntryDefaults(context, actor, { membershipId, shiftId }) {
  const shift = shiftId && (await getPublishedShift(context, actor, shiftId));
  const member = await getMember(context, actor, membershipId ?? shift?.membershipId ?? actor.membershipId);
  requireViewPermission(actor, 'time.approve', member);
  if (shift && shift.membershipId !== member.id) throw createNotFoundError('shift');
  if (shift) requireTimeViewPermission(actor, shift);

  const isOffered = ({ id, archivedAt }) =>
    shift ? id === shift.branchId : !archivedAt && actor.accessibleBranchIds.includes(id);
  const offeredBranches = (await listBranches(context, actor.orgId)).filter(isOffered);
  const memberBranches = offeredBranches.filter(({ id }) => member.branchIds.includes(id));
  return {
    membershipId: member.id,
    memberName: member.name,
    branches: (memberBranches.length > 0 ? memberBranches : offeredBranches).map(({ id, name }) => ({
      id,
      name,
    })),
    shiftTimes: shift ? describeTimes(buildPlannedTimes(shift), actor.organisation.timezone) : null,
    canAdd: canDecideForMember(actor, 'time.approve', member),
  };
}
