import { sql } from 'drizzle-orm';
import { defineStatement } from '../../db/statements.js';
import { calculateBalance } from './balanceRules.js';

const buildTotalsQuery = (db, { membershipIds, startDates, endDates }) =>
  db
    .select({
      contractDays: sql`(
        select annual_leave_days from contracts
        where membership_id = years.membership_id and start_date <= years.end_date
        order by start_date desc limit 1
      )`.mapWith(Number),
      adjustmentDays: sql`(
        select coalesce(sum(days), 0) from leave_adjustments
        where membership_id = years.membership_id and date between years.start_date and years.end_date
      )`.mapWith(Number),
      approvedDays: sql`coalesce(charges.approved_days, 0)`.mapWith(Number),
      pendingDays: sql`coalesce(charges.pending_days, 0)`.mapWith(Number),
    })
    .from(
      sql`unnest(
        ${membershipIds}::uuid[],
        ${startDates}::date[],
        ${endDates}::date[]
      ) with ordinality as years (membership_id, start_date, end_date, position),
      lateral (
        select
          sum(charged_days) filter (where status = 'approved') as approved_days,
          sum(charged_days) filter (where status in ('pending', 'proposed')) as pending_days
        from leave_requests join leave_charges on leave_request_id = id
        where membership_id = years.membership_id and type = 'annual'
          and greatest(leave_requests.end_date, proposed_end) >= years.start_date
          and date between years.start_date and years.end_date
      ) as charges`,
    )
    .orderBy(sql`years.position`);

const selectBalanceTotals = defineStatement('select_leave_balance_totals', (db) =>
  buildTotalsQuery(db, {
    membershipIds: sql.placeholder('membershipIds'),
    startDates: sql.placeholder('startDates'),
    endDates: sql.placeholder('endDates'),
  }),
);

/** One row, for `calculateBalance`: the totals of `membershipId` from `yearStartDate` to `yearEndDate`. */
export const buildMemberTotalsQuery = (db) =>
  buildTotalsQuery(db, {
    membershipIds: sql`array[${sql.placeholder('membershipId')}]`,
    startDates: sql`array[${sql.placeholder('yearStartDate')}]`,
    endDates: sql`array[${sql.placeholder('yearEndDate')}]`,
  });

/**
 * Adds the annual leave balance to each of `memberYears`, in one query.
 *
 * @param {{ membershipId: string, leaveYear: { startDate: string, endDate: string } }[]} memberYears
 */
export async function loadBalances(context, memberYears) {
  const totals = await selectBalanceTotals(context, {
    membershipIds: memberYears.map(({ membershipId }) => membershipId),
    startDates: memberYears.map(({ leaveYear }) => leaveYear.startDate),
    endDates: memberYears.map(({ leaveYear }) => leaveYear.endDate),
  });
  return memberYears.map((memberYear, index) => ({ ...memberYear, ...calculateBalance(totals[index]) }));
}
