import { and, gte, isNotNull, lte, or, sql } from 'drizzle-orm';
import { unavailablePeriods } from '../../db/schema/availability.js';
import { defineStatement } from '../../db/statements.js';

const selectUnavailablePeriods = defineStatement('select_unavailable_periods', (db) => {
  const { id, membershipId, weekdays, startDate, endDate, startTime } = unavailablePeriods;
  const isInRange = and(lte(startDate, sql.placeholder('toDate')), gte(endDate, sql.placeholder('fromDate')));
  return db
    .select()
    .from(unavailablePeriods)
    .where(
      and(
        sql`${membershipId} = any(${sql.placeholder('membershipIds')})`,
        or(isNotNull(weekdays), isInRange),
      ),
    )
    .orderBy(weekdays, startDate, startTime, id);
});

/** Lists the recurring periods, and then the one-off periods that touch an inclusive date range. */
export function listUnavailablePeriods(context, { membershipIds, fromDate, toDate = 'infinity' }) {
  return selectUnavailablePeriods(context, { membershipIds, fromDate, toDate });
}
