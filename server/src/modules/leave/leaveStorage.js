// Writes that keep a request, its charges and the rota consistent. The caller holds the membership lock.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { buildBulkInsert } from '../../db/bulkInsert.js';
import { leaveCharges, leaveRequests } from '../../db/schema/leave.js';
import { defineStatement } from '../../db/statements.js';
import { addDays } from '../../lib/dates.js';
import { notifyRotaEditors } from '../absences/absenceNotifications.js';
import { isShiftDuringAbsence } from '../absences/absenceRules.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { broadcastToManagers, broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { requireUnlockedDates } from '../payroll/periodLocks.js';
import { openMemberShifts } from '../shifts/openMemberShifts.js';
import { calculateCharges, clipCharges, sumCharges } from './leaveDays.js';
import { listStoredCharges } from './leaveLookup.js';
import { getCurrentRange } from './leaveRules.js';
import { UNDECIDED_STATUSES } from './leaveStatuses.js';
import { countRange } from './rangeChecks.js';

const NO_PROPOSAL = {
  proposedStart: null,
  proposedEnd: null,
  proposedHalfStart: false,
  proposedHalfEnd: false,
  proposedDays: null,
};

const insertRequestRows = defineStatement('insert_leave_requests', (db) =>
  buildBulkInsert(db, leaveRequests, sql.placeholder('rowsJson')).returning(),
);

const insertChargeRows = defineStatement('insert_leave_charges', (db) =>
  buildBulkInsert(db, leaveCharges, sql.placeholder('rowsJson')),
);

/** @param {{ id: string, charges: object[] }[]} requests */
function insertCharges(tx, requests) {
  const rows = requests.flatMap(({ id, charges }) =>
    charges
      .filter(({ chargedDays }) => chargedDays > 0)
      .map(({ date, chargedDays }) => ({ leaveRequestId: id, date, chargedDays })),
  );
  return insertChargeRows(tx, { rowsJson: JSON.stringify(rows) });
}

async function replaceCharges(tx, requests) {
  const requestIds = requests.map(({ id }) => id);
  await tx.db.delete(leaveCharges).where(inArray(leaveCharges.leaveRequestId, requestIds));
  await insertCharges(tx, requests);
}

export async function insertLeaveRequest(tx, member, values, charges) {
  const row = {
    ...values,
    orgId: member.orgId,
    membershipId: member.id,
    days: sumCharges(charges),
    createdAt: tx.getCurrentTime(),
  };
  const [request] = await insertRequestRows(tx, { rowsJson: JSON.stringify([row]) });
  await insertCharges(tx, [{ id: request.id, charges }]);
  broadcastToManagers(tx, request.orgId, ['absences'], [request.membershipId]);
  return request;
}

/** With `charges`, also replaces the stored charges. */
export async function updateLeaveRequest(tx, { id }, values, charges) {
  const [request] = await tx.db.update(leaveRequests).set(values).where(eq(leaveRequests.id, id)).returning();
  if (charges) await replaceCharges(tx, [{ id, charges }]);
  broadcastToManagers(tx, request.orgId, ['absences'], [request.membershipId]);
  return request;
}

/** Recounts and approves the current range of `request`, and opens the shifts that it overlaps. */
export async function approveLeave(tx, actor, member, request, deciderId) {
  const range = getCurrentRange(request);
  await requireUnlockedDates(tx, actor.orgId, range.startDate, range.endDate);
  const charges = await countRange(tx, actor.organisation, member.id, range);
  const approvedRequest = await updateLeaveRequest(
    tx,
    request,
    { ...range, ...NO_PROPOSAL, status: 'approved', days: sumCharges(charges), reason: '', deciderId },
    charges,
  );

  // The recipients depend on the member's shifts, so this precedes opening them.
  await notifyRotaEditors(tx, actor, member, range);
  await openMemberShifts(tx, member, {
    // A night shift from the previous date can run into the leave.
    fromDate: addDays(range.startDate, -1),
    isAffected: (shift) => isShiftDuringAbsence(shift, range),
  });
  broadcastToOrganisation(tx, actor.orgId, ['absences']);
  return approvedRequest;
}

/**
 * Reduces approved leave to `keptRanges`, keeping their stored charges. No range cancels the request, and a
 * second range becomes a request of its own, stored as if `actor` had recorded it.
 */
export async function reduceApprovedLeave(tx, actor, member, request, keptRanges) {
  const storedCharges = await listStoredCharges(tx, [request.id]);
  const [firstRange, secondRange] = keptRanges;
  const [firstCharges = [], secondCharges = []] = keptRanges.map((range) =>
    clipCharges(storedCharges, range),
  );

  const keptDaysByDate = new Map(
    [...firstCharges, ...secondCharges].map(({ date, chargedDays }) => [date, chargedDays]),
  );
  const changedCharges = storedCharges.filter(
    ({ date, chargedDays }) => keptDaysByDate.get(date) !== chargedDays,
  );
  if (changedCharges.length > 0) {
    await requireUnlockedDates(tx, actor.orgId, changedCharges[0].date, changedCharges.at(-1).date);
  }

  broadcastToOrganisation(tx, actor.orgId, ['absences']);
  if (secondRange) {
    const values = { ...secondRange, type: request.type, status: 'approved', deciderId: actor.membershipId };
    await insertLeaveRequest(tx, member, values, secondCharges);
  }
  return firstRange
    ? updateLeaveRequest(tx, request, { ...firstRange, days: sumCharges(firstCharges) }, firstCharges)
    : updateLeaveRequest(tx, request, { status: 'cancelled' });
}

/** Call after a contract changes. Approved leave keeps the charges stored on approval. */
export async function recountUndecidedLeave(tx, organisation, membershipIds) {
  const requests = await tx.db
    .select()
    .from(leaveRequests)
    .where(
      and(
        inArray(leaveRequests.membershipId, membershipIds),
        inArray(leaveRequests.status, UNDECIDED_STATUSES),
      ),
    );
  if (requests.length === 0) return;

  const versionsByMember = await loadContractVersions(tx, membershipIds);
  const recountedRequests = requests.map((request) => {
    const versions = versionsByMember.get(request.membershipId);
    const charges = calculateCharges(getCurrentRange(request), versions, organisation.holidayRegion);
    const daysField = request.status === 'proposed' ? 'proposedDays' : 'days';
    return { ...request, [daysField]: sumCharges(charges), charges };
  });
  await buildBulkInsert(tx.db, leaveRequests, JSON.stringify(recountedRequests)).onConflictDoUpdate({
    target: leaveRequests.id,
    set: { days: sql`excluded.days`, proposedDays: sql`excluded.proposed_days` },
  });
  await replaceCharges(tx, recountedRequests);
  broadcastToManagers(tx, organisation.id, ['absences'], membershipIds);
}
