import { eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { addDays } from '../../lib/dates.js';
import { getToday } from '../../lib/timeZones.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listPeriodLocks } from '../payroll/periodLocks.js';
import { describePayPeriod, findPayPeriod } from './payPeriods.js';

export function getPayRules({ weeklyThresholdHours, dailyThresholdHours, overtimeMultiplier, payPeriod }) {
  return { weeklyThresholdHours, dailyThresholdHours, overtimeMultiplier, payPeriod };
}

export async function updatePayRules(context, actor, rules) {
  const [organisation] = await context.db
    .update(organisations)
    .set(rules)
    .where(eq(organisations.id, actor.orgId))
    .returning();
  broadcastToOrganisation(context, actor.orgId, ['organisation']);
  return getPayRules(organisation);
}

/** Lists the previous, current and next pay periods that `rule` would give. */
export async function previewPayPeriods(context, actor, rule) {
  const today = getToday(context, actor.organisation);
  const locks = await listPeriodLocks(context, actor.orgId);
  const { startDate, endDate } = findPayPeriod(rule, locks, today);
  return [addDays(startDate, -1), today, addDays(endDate, 1)].map((date) =>
    describePayPeriod(findPayPeriod(rule, locks, date), today),
  );
}
