import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { amendments } from '../../db/schema/amendments.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { createNotFoundError } from '../../lib/errors.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { getMember } from '../members/memberLookup.js';
import { canDecideTime, canViewTime, requireTimeViewPermission } from '../timeEntries/entryAccess.js';
import { pickTimes } from '../timeEntries/entryTimes.js';
import { describeTimes } from '../timeEntries/timeEntryResponses.js';

const deciders = alias(memberships, 'deciders');

export const getProposedTimes = ({ proposedIn, proposedOut, proposedBreaks }) => ({
  clockIn: proposedIn,
  clockOut: proposedOut,
  breaks: proposedBreaks,
});

function selectAmendments(context, actor, condition) {
  return context.db
    .select({
      ...getTableColumns(amendments),
      memberName: memberships.name,
      branchName: branches.name,
      deciderName: deciders.name,
      entryTimes: pickTimes(timeEntries),
    })
    .from(amendments)
    .innerJoin(memberships, eq(memberships.id, amendments.membershipId))
    .innerJoin(branches, eq(branches.id, amendments.branchId))
    .leftJoin(deciders, eq(deciders.id, amendments.deciderId))
    .leftJoin(timeEntries, eq(timeEntries.id, amendments.timeEntryId))
    .where(and(eq(amendments.orgId, actor.orgId), condition))
    .orderBy(amendments.proposedIn);
}

function describeAmendment(actor, amendment) {
  const { timezone } = actor.organisation;
  const { id, membershipId, memberName, branchName, timeEntryId, reason, status } = amendment;
  const { createdAt, deciderName, decidedAt, rejectionReason } = amendment;
  const previousTimes = amendment.previousTimes ?? amendment.entryTimes;
  return {
    id,
    membershipId,
    memberName,
    branchName,
    timeEntryId,
    reason,
    status,
    createdAt,
    deciderName,
    decidedAt,
    rejectionReason,
    proposedTimes: describeTimes(getProposedTimes(amendment), timezone),
    previousTimes: previousTimes && describeTimes(previousTimes, timezone),
    createdDate: toLocalDate(createdAt, timezone),
    decidedDate: decidedAt && toLocalDate(decidedAt, timezone),
    canDecide: status === 'pending' && canDecideTime(actor, amendment),
    canWithdraw: status === 'pending' && membershipId === actor.membershipId,
  };
}

/** Throws 404 when the amendment is not in the actor's organisation. */
export async function getAmendment(context, actor, amendmentId) {
  const [amendment] = await selectAmendments(context, actor, eq(amendments.id, amendmentId));
  if (!amendment) throw createNotFoundError('request');
  return amendment;
}

export async function getAmendmentDetail(context, actor, amendmentId) {
  const amendment = await getAmendment(context, actor, amendmentId);
  requireTimeViewPermission(actor, amendment);
  return describeAmendment(actor, amendment);
}

/** Lists the member's pending amendments that `actor` may see in an inclusive date range. */
export async function listPendingAmendments(context, actor, { membershipId, fromDate, toDate }) {
  const member = await getMember(context, actor, membershipId);
  const rows = await selectAmendments(
    context,
    actor,
    and(
      eq(amendments.membershipId, member.id),
      eq(amendments.status, 'pending'),
      between(amendments.date, fromDate, toDate),
    ),
  );
  return rows.filter((row) => canViewTime(actor, row)).map((row) => describeAmendment(actor, row));
}
