// Gives back the approved annual leave in a date range.
import { groupBy } from '../../lib/collections.js';
import { formatCount } from '../../lib/formatting.js';
import { notifyAbsentMember } from '../absences/absenceNotifications.js';
import { clipCharges, sumCharges, sumDays } from './leaveDays.js';
import { listActiveRequests, listStoredCharges } from './leaveLookup.js';
import { getCurrentRange, subtractDates } from './leaveRules.js';
import { reduceApprovedLeave } from './leaveStorage.js';

async function listChargedRequests(context, membershipId, dateRange) {
  const activeRequests = await listActiveRequests(context, membershipId, dateRange);
  const requests = activeRequests.filter(({ status, type }) => status === 'approved' && type === 'annual');
  const charges = await listStoredCharges(
    context,
    requests.map(({ id }) => id),
  );
  const chargesByRequest = groupBy(charges, (charge) => charge.leaveRequestId);
  return requests
    .map((request) => ({
      request,
      days: sumCharges(clipCharges(chargesByRequest.get(request.id) ?? [], dateRange)),
    }))
    .filter(({ days }) => days > 0);
}

const sumRequestDays = (chargedRequests) => sumDays(chargedRequests.map(({ days }) => days));

/** @param {{ startDate: string, endDate: string }} dateRange Inclusive. */
export async function countRestorableDays(context, membershipId, dateRange) {
  return sumRequestDays(await listChargedRequests(context, membershipId, dateRange));
}

/**
 * Returns the days given back. The requests end up as an approver could have left them by cancelling,
 * shortening and recording leave, so they do not disclose the cause. The caller holds the membership lock.
 */
export async function restoreLeaveDays(tx, actor, member, dateRange) {
  const chargedRequests = await listChargedRequests(tx, member.id, dateRange);
  if (chargedRequests.length === 0) return 0;
  for (const { request } of chargedRequests) {
    const keptRanges = subtractDates(getCurrentRange(request), dateRange.startDate, dateRange.endDate);
    await reduceApprovedLeave(tx, actor, member, request, keptRanges);
  }

  const restoredDays = sumRequestDays(chargedRequests);
  await notifyAbsentMember(tx, actor, member, {
    title: 'Leave given back',
    body: `${formatCount(restoredDays, 'day')} returned to your balance.`,
    path: '/leave',
  });
  return restoredDays;
}
