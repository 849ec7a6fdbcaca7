import { toLocalDateTime } from '../../lib/timeZones.js';
import { canApproveEntry } from './entryAccess.js';
import { getFlagTitle, needsReview } from './entryFlags.js';
import { countBreakMinutes, countWorkedMinutes } from './entryTimes.js';

/** Converts `StoredTimes` to `entryTimesSchema`. */
export function describeTimes(times, timezone) {
  const toLocalTime = (instant) => instant && toLocalDateTime(new Date(instant), timezone).time;
  const { date, time: startTime } = toLocalDateTime(new Date(times.clockIn), timezone);
  return {
    date,
    startTime,
    endTime: toLocalTime(times.clockOut),
    clockIn: times.clockIn,
    clockOut: times.clockOut,
    breaks: times.breaks.map(({ start, end }) => ({
      start,
      end,
      startTime: toLocalTime(start),
      endTime: toLocalTime(end),
    })),
    breakMinutes: countBreakMinutes(times),
    workedMinutes: countWorkedMinutes(times),
  };
}

/** Converts a row to `timeEntrySummarySchema`. The coordinates never leave the server. */
export function describeEntry(actor, entry) {
  const { timezone } = actor.organisation;
  const { id, membershipId, branchId, shiftId, workedMinutes, lateMinutes, status } = entry;
  const { offline, isManual, flagged, flagReason, distanceM, version } = entry;
  return {
    id,
    membershipId,
    branchId,
    shiftId,
    ...describeTimes(entry, timezone),
    workedMinutes,
    lateMinutes,
    status,
    offline,
    isManual,
    flagged,
    flagReason,
    distanceM,
    version,
    flags: entry.flags.map((code) => ({ code, title: getFlagTitle(code, entry) })),
    needsReview: needsReview(entry),
    isLocked: entry.isLocked,
    isVoided: entry.voidedAt !== null,
    originalTimes: entry.originalTimes && describeTimes(entry.originalTimes, timezone),
    canApprove: canApproveEntry(actor, entry),
  };
}
