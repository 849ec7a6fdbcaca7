import { and, eq, not, sql } from 'drizzle-orm';
import { defineBatchStatement } from '../../db/jsonStatements.js';
import { amendments } from '../../db/schema/amendments.js';
import { memberships } from '../../db/schema/memberships.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { formatDate, formatHours, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { hasPermission } from '../../lib/permissions.js';
import { canApproveEntry } from './entryAccess.js';
import { getFlagTitle } from './entryFlags.js';
import { ENTRY_COLUMNS } from './timeEntryLookup.js';
import { describeTimes } from './timeEntryResponses.js';

const MAX_ACTIONS_PER_KIND = 50;

const isDecidable = (table) =>
  sql`${table.branchId} = any(${sql.placeholder('branchIds')})
    and ${table.membershipId} is distinct from ${sql.placeholder('excludedMembershipId')}`;

// The status conditions are literals, so that a prepared statement can use the partial indexes.
function buildFlaggedEntryQuery(db) {
  const { id, membershipId, branchId, date, status, workedMinutes, flags, flagged, flagReason, distanceM } =
    timeEntries;
  return db
    .select({
      id,
      membershipId,
      branchId,
      date,
      status,
      workedMinutes,
      flags,
      flagReason,
      distanceM,
      memberName: memberships.name,
    })
    .from(timeEntries)
    .innerJoin(memberships, eq(memberships.id, membershipId))
    .where(
      and(sql`${flagged} and ${status} <> 'approved'`, isDecidable(timeEntries), not(ENTRY_COLUMNS.isLocked)),
    )
    .orderBy(timeEntries.clockIn)
    .limit(MAX_ACTIONS_PER_KIND);
}

function buildPendingAmendmentQuery(db) {
  const { id, timeEntryId, date, proposedIn, proposedOut } = amendments;
  return db
    .select({
      id,
      timeEntryId,
      date,
      clockIn: proposedIn,
      clockOut: proposedOut,
      memberName: memberships.name,
    })
    .from(amendments)
    .innerJoin(memberships, eq(memberships.id, amendments.membershipId))
    .where(and(sql`${amendments.status} = 'pending'`, isDecidable(amendments)))
    .orderBy(date, amendments.createdAt)
    .limit(MAX_ACTIONS_PER_KIND);
}

const selectTimeActions = defineBatchStatement('select_time_actions', (db) => ({
  flaggedEntries: buildFlaggedEntryQuery(db),
  pendingAmendments: buildPendingAmendmentQuery(db),
}));

function describeFlaggedEntry(actor, entry) {
  const { id, date, memberName, workedMinutes, flags, flagReason } = entry;
  // `workedMinutes` is unreliable after a forgotten clock-out, so the approver has to see it.
  const showsHours = flags.includes('forgottenClockOut') && workedMinutes > 0;
  return {
    kind: 'flaggedEntry',
    id,
    title: flags.map((flag) => getFlagTitle(flag, entry)).join(' · '),
    detail: [
      getFirstName(memberName),
      flagReason ? `“${flagReason}”` : formatDate(date),
      showsHours && `${formatHours(workedMinutes)} to pay`,
    ]
      .filter(Boolean)
      .join(' · '),
    memberName,
    date,
    path: `/time-entries/${id}`,
    canApprove: canApproveEntry(actor, entry),
  };
}

function describePendingAmendment(actor, { id, timeEntryId, date, memberName, ...times }) {
  const timeRange = formatTimeRange(describeTimes({ ...times, breaks: [] }, actor.organisation.timezone));
  return {
    kind: 'amendment',
    id,
    title: timeEntryId ? 'Time amendment' : 'Missing entry',
    detail: `${getFirstName(memberName)} · ${formatDate(date)} · ${timeRange}`,
    memberName,
    date,
    path: `/amendments/${id}`,
    canApprove: true,
  };
}

/** Lists the unreviewed flags and pending amendments that `actor` can decide, as Action Centre items. */
export async function listTimeActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'time.approve')) return [];
  const values = { branchIds, excludedMembershipId: actor.isOwner ? null : actor.membershipId };
  const { flaggedEntries, pendingAmendments } = await selectTimeActions(context, values);
  return [
    ...flaggedEntries.map((entry) => describeFlaggedEntry(actor, entry)),
    ...pendingAmendments.map((amendment) => describePendingAmendment(actor, amendment)),
  ];
}
