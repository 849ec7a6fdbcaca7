import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { amendments } from '../../src/db/schema/amendments.js';
import { publishedShifts } from '../../src/db/schema/rota.js';
import { timeEntries, timeEntryChanges } from '../../src/db/schema/timeEntries.js';
import { addDays } from '../../src/lib/dates.js';
import { addMinutes } from '../../src/lib/timeZones.js';
import { listAbsences } from '../../src/modules/absences/absenceLookup.js';
import { isAssigneeAway } from '../../src/modules/absences/absenceRules.js';
import { countWorkedMinutes, pickTimes } from '../../src/modules/timeEntries/entryTimes.js';
import { countLateMinutes } from '../../src/modules/timeEntries/shiftMatching.js';

// Minutes from the planned times. The lengths are coprime, so that the combinations rarely repeat.
const CLOCK_IN_OFFSETS = [-2, -4, 0, -1, -6, -3, 0, -2, 12, -5, -1, 0, -3, -2, -1, 4, -4];
const CLOCK_OUT_OFFSETS = [0, 2, 1, 6, 0, 3, 0, 14, 1, 0, 4];
const BREAK_START_OFFSETS = [210, 245, 185, 270, 228, 240, 200];

const pickOffset = (offsets, index) => offsets[index % offsets.length];

/** Returns the times that `shift` has produced by `currentTime`. */
function buildClockedTimes(shift, index, currentTime) {
  const getPastInstant = (instant) => (instant <= currentTime ? instant : null);
  const breakStart = addMinutes(shift.start, pickOffset(BREAK_START_OFFSETS, index));
  const breakEnd = getPastInstant(addMinutes(breakStart, shift.breakMin));
  const hasBreak = shift.breakMin > 0 && breakStart <= currentTime;
  return {
    clockIn: addMinutes(shift.start, pickOffset(CLOCK_IN_OFFSETS, index)),
    clockOut: getPastInstant(addMinutes(shift.end, pickOffset(CLOCK_OUT_OFFSETS, index))),
    breaks: hasBreak ? [{ start: breakStart.toISOString(), end: breakEnd?.toISOString() ?? null }] : [],
  };
}

function buildEntry(demo, shift, times) {
  const { orgId, membershipId, branchId, date } = shift;
  const isApproved = date < addDays(demo.weekStart, -7);
  return {
    ...times,
    id: crypto.randomUUID(),
    orgId,
    membershipId,
    branchId,
    date,
    shiftId: shift.id,
    lateMinutes: countLateMinutes(times, shift, []),
    distanceM: branchId === demo.branches.stationRoad.id ? 18 : null,
    status: times.clockOut ? 'closed' : 'open',
    ...(isApproved && { status: 'approved', approvedAt: addMinutes(shift.start, 24 * 60) }),
  };
}

async function buildEntries(tx, demo) {
  const currentTime = tx.getCurrentTime();
  const shifts = await tx.db
    .select()
    .from(publishedShifts)
    .where(
      and(
        eq(publishedShifts.orgId, demo.organisation.id),
        isNotNull(publishedShifts.membershipId),
        lte(publishedShifts.date, demo.today),
      ),
    );
  const membershipIds = Object.values(demo.members).map(({ id }) => id);
  // Ids are random, so ties are ordered by team position to give the same figures on every run.
  shifts.sort(
    (first, second) =>
      first.start - second.start ||
      membershipIds.indexOf(first.membershipId) - membershipIds.indexOf(second.membershipId),
  );
  const absences = await listAbsences(tx, { membershipIds, fromDate: shifts[0].date, toDate: demo.today });
  // The staff test login starts clocked out.
  const isTestLoginShift = (shift) =>
    shift.membershipId === demo.members.priya.id && shift.date === demo.today;

  return shifts
    .filter((shift) => !isAssigneeAway(shift, absences) && !isTestLoginShift(shift))
    .map((shift, index) => buildEntry(demo, shift, buildClockedTimes(shift, index, currentTime)))
    .filter((entry) => entry.clockIn <= currentTime);
}

/** Builds a request to finish `extraMinutes` later. */
function buildAmendment(entry, extraMinutes, reason) {
  const { orgId, membershipId, branchId, date } = entry;
  const proposedOut = addMinutes(entry.clockOut, extraMinutes);
  return {
    orgId,
    membershipId,
    branchId,
    date,
    reason,
    proposedOut,
    timeEntryId: entry.id,
    proposedIn: entry.clockIn,
    proposedBreaks: entry.breaks,
    createdAt: addMinutes(proposedOut, 10),
  };
}

/** Mutates `entry` as an approved amendment would, and returns that amendment with its history row. */
function applyApprovedAmendment(entry, decider) {
  const request = buildAmendment(entry, 90, 'Clocked out, then stayed on for the stocktake');
  const previousTimes = pickTimes(entry);
  const decidedAt = addMinutes(request.createdAt, 25);
  Object.assign(entry, {
    clockOut: request.proposedOut,
    originalTimes: previousTimes,
    status: 'approved',
    approvedAt: decidedAt,
  });
  return {
    amendment: { ...request, previousTimes, decidedAt, status: 'approved', deciderId: decider.id },
    change: {
      timeEntryId: entry.id,
      kind: 'amended',
      authorId: decider.id,
      previousTimes,
      newTimes: pickTimes(entry),
      reason: request.reason,
      createdAt: decidedAt,
    },
  };
}

/** Seeds an entry for each published shift that has started, with one example of each mark. */
export async function seedTimeEntries(tx, demo) {
  const { tom, amara, daniel } = demo.members;
  const entries = await buildEntries(tx, demo);
  const listLatestEntries = (member) =>
    entries.filter((entry) => entry.membershipId === member.id && entry.date < demo.today).reverse();

  const [flaggedEntry, offlineEntry, amendedEntry] = listLatestEntries(tom);
  Object.assign(flaggedEntry, {
    flags: ['outsideRadius'],
    distanceM: 500,
    flagReason: 'Collecting a delivery',
    status: 'closed',
    approvedAt: null,
  });
  offlineEntry.offline = true;
  const { amendment, change } = applyApprovedAmendment(amendedEntry, daniel);
  const pendingAmendment = buildAmendment(
    listLatestEntries(amara)[0],
    25,
    'Served a late prescription after clocking out',
  );

  await tx.db
    .insert(timeEntries)
    .values(entries.map((entry) => ({ ...entry, workedMinutes: countWorkedMinutes(entry) })));
  await tx.db.insert(amendments).values([amendment, pendingAmendment]);
  await tx.db.insert(timeEntryChanges).values(change);
}
