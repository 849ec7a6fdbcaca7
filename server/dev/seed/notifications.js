import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { expenses } from '../../src/db/schema/expenses.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { publishedShifts, rotaWeeks } from '../../src/db/schema/rota.js';
import { groupBy } from '../../src/lib/collections.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { buildDecisionMessage, buildSubmissionMessage } from '../../src/modules/expenses/expenseMessages.js';
import { buildPublishMessage } from '../../src/modules/rota/publishMessages.js';

const UNREAD_DAY_COUNT = 2;

const findById = (recordsByKey, id) => Object.values(recordsByKey).find((record) => record.id === id);

/** The messages that publishing the current and later weeks would have sent. */
async function listRotaMessages(tx, demo) {
  const rows = await tx.db
    .select({ shift: publishedShifts, rotaWeek: rotaWeeks })
    .from(publishedShifts)
    .innerJoin(rotaWeeks, eq(rotaWeeks.id, publishedShifts.rotaWeekId))
    .where(
      and(
        eq(rotaWeeks.orgId, demo.organisation.id),
        gte(rotaWeeks.weekStart, demo.weekStart),
        isNotNull(publishedShifts.membershipId),
      ),
    );
  const groups = groupBy(rows, ({ shift }) => `${shift.rotaWeekId}:${shift.membershipId}`);

  return [...groups.values()].map((groupRows) => {
    const [{ rotaWeek, shift }] = groupRows;
    const message = buildPublishMessage({
      rotaWeek: { ...rotaWeek, status: 'draft' },
      branch: findById(demo.branches, shift.branchId),
      workingShifts: groupRows.map((row) => row.shift),
      changes: groupRows.map((row) => ({ before: null, after: row.shift })),
      membershipId: shift.membershipId,
    });
    const date =
      rotaWeek.weekStart === demo.weekStart ? addDays(demo.weekStart, -4) : addDays(demo.today, -1);
    return { ...message, createdAt: toInstant(date, '16:05', demo.organisation.timezone) };
  });
}

async function listExpenseMessages(tx, demo) {
  const { grace, daniel } = demo.members;
  const rows = await tx.db.select().from(expenses).where(eq(expenses.orgId, demo.organisation.id));

  return rows.flatMap((row) => {
    const expense = {
      ...row,
      memberName: findById(demo.members, row.membershipId).name,
      deciderName: daniel.name,
    };
    if (expense.decidedAt) return { ...buildDecisionMessage(expense), createdAt: expense.decidedAt };
    return [grace.id, daniel.id]
      .filter((approverId) => approverId !== expense.membershipId)
      .map((approverId) => ({
        ...buildSubmissionMessage(expense, approverId),
        createdAt: expense.createdAt,
      }));
  });
}

export async function seedNotifications(tx, demo) {
  const lastReadAt = toInstant(addDays(demo.today, -UNREAD_DAY_COUNT), '00:00', demo.organisation.timezone);
  const messages = [...(await listRotaMessages(tx, demo)), ...(await listExpenseMessages(tx, demo))];
  await tx.db
    .insert(notifications)
    .values(
      messages.map((message) => ({ ...message, readAt: message.createdAt < lastReadAt ? lastReadAt : null })),
    );
}
