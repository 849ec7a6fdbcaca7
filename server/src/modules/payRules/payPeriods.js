// `locks` is always the organisation's period locks in force, in date order.
import { addDays, addMonths, countDaysBetween } from '../../lib/dates.js';

export const listOverlappingLocks = (locks, fromDate, toDate) =>
  locks.filter((lock) => lock.startDate <= toDate && lock.endDate >= fromDate);

export const findLockOn = (locks, date) => listOverlappingLocks(locks, date, date)[0] ?? null;

function getMonthlyBounds({ startDay }, date) {
  // January has every `startDay`, and `addMonths` clamps it to the last day of a shorter month.
  const januaryStart = `${date.slice(0, 4)}-01-${String(startDay).padStart(2, '0')}`;
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const periodIndex = addMonths(januaryStart, monthIndex) <= date ? monthIndex : monthIndex - 1;
  return [addMonths(januaryStart, periodIndex), addMonths(januaryStart, periodIndex + 1)];
}

function getWeeklyBounds({ weekCount, anchorDate }, date) {
  const dayCount = weekCount * 7;
  const startDate = addDays(anchorDate, Math.floor(countDaysBetween(anchorDate, date) / dayCount) * dayCount);
  return [startDate, addDays(startDate, dayCount)];
}

/**
 * Returns the pay period that contains `date`. A locked period keeps its dates when `rule` changes, and its
 * neighbours are shortened to fit, so every date is in exactly one period.
 *
 * @returns {{ startDate: string, endDate: string, lock: object | null }}
 */
export function findPayPeriod(rule, locks, date) {
  const lock = findLockOn(locks, date);
  if (lock) return { startDate: lock.startDate, endDate: lock.endDate, lock };

  const [startDate, nextStartDate] = (rule.type === 'monthly' ? getMonthlyBounds : getWeeklyBounds)(
    rule,
    date,
  );
  const previousLock = listOverlappingLocks(locks, startDate, date).at(-1);
  const [nextLock] = listOverlappingLocks(locks, date, nextStartDate);
  return {
    startDate: previousLock ? addDays(previousLock.endDate, 1) : startDate,
    endDate: addDays(nextLock?.startDate ?? nextStartDate, -1),
    lock: null,
  };
}

/** Returns the first date from `date` on that is not locked. */
export function findFirstOpenDate(locks, date) {
  return locks.reduce(
    (openDate, lock) =>
      lock.startDate <= openDate && lock.endDate >= openDate ? addDays(lock.endDate, 1) : openDate,
    date,
  );
}

export function describePayPeriod({ startDate, endDate, lock }, today) {
  return { startDate, endDate, hasEnded: endDate < today, lockId: lock?.id ?? null };
}
