import { groupBy } from '../../lib/collections.js';
import { addDays, addMonths, listDates } from '../../lib/dates.js';
import { findBankHolidayTitle } from '../bankHolidays/bankHolidays.js';
import { resolveBranchIds } from '../branches/branchLookup.js';
import { canViewLeave, describeAbsentDates, getAbsentPart, isAbsentOn } from './absenceRules.js';
import { listAbsentMembers } from './branchAbsences.js';

function listMemberItems(actor, dates, { member, absences }) {
  const isPending = (absence) => absence.kind === 'pending';
  // `canListAbsence` already omits sickness for a viewer of leave, so `kind` needs no masking.
  const unmaskLeave = (item) =>
    item.kind === 'away' && canViewLeave(actor, member) ? { ...item, kind: 'leave' } : item;
  const confirmedItems = describeAbsentDates(
    actor,
    dates,
    member,
    absences.filter((absence) => !isPending(absence)),
  ).map(unmaskLeave);
  const pendingItems = absences
    .filter(isPending)
    .flatMap((absence) =>
      dates
        .filter((date) => isAbsentOn(absence, date))
        .map((date) => ({ date, kind: 'pending', part: getAbsentPart(absence, date) })),
    );
  return [...confirmedItems, ...pendingItems].map((item) => ({
    ...item,
    membershipId: member.id,
    name: member.name,
  }));
}

/** Lists each date of the month that contains `date`, with who is absent. */
export async function getAbsenceCalendar(context, actor, { branchId, date: monthDate }) {
  const branchIds = await resolveBranchIds(context, actor, branchId);
  const fromDate = `${monthDate.slice(0, 7)}-01`;
  const toDate = addDays(addMonths(fromDate, 1), -1);
  const dates = listDates(fromDate, toDate);
  const absentMembers = await listAbsentMembers(context, actor, { branchIds, fromDate, toDate });
  const itemsByDate = groupBy(
    absentMembers.flatMap((absentMember) => listMemberItems(actor, dates, absentMember)),
    (item) => item.date,
  );

  return dates.map((date) => ({
    date,
    bankHoliday: findBankHolidayTitle(actor.organisation.holidayRegion, date),
    absences: (itemsByDate.get(date) ?? []).map(({ membershipId, name, kind, part }) => ({
      membershipId,
      name,
      kind,
      part,
    })),
  }));
}
