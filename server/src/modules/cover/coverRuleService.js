import { and, eq } from 'drizzle-orm';
import { coverRules } from '../../db/schema/cover.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { getEditableBranch } from '../rota/rotaWeekLookup.js';

const MAX_RULE_COUNT = 50;

const describeRule = ({ orgId, ...rule }) => rule;

async function getEditableRule(context, actor, ruleId) {
  const [rule] = await context.db
    .select()
    .from(coverRules)
    .where(and(eq(coverRules.id, ruleId), eq(coverRules.orgId, actor.orgId)));
  if (!rule) throw createNotFoundError('rule');
  requireBranchPermission(actor, 'rota.edit', [rule.branchId]);
  return rule;
}

export async function listCoverRules(context, actor, branchId) {
  await getEditableBranch(context, actor, branchId);
  const rules = await context.db
    .select()
    .from(coverRules)
    .where(eq(coverRules.branchId, branchId))
    .orderBy(coverRules.label, coverRules.weekdays, coverRules.startTime, coverRules.id);
  return rules.map(describeRule);
}

export async function createCoverRule(context, actor, branchId, values) {
  if ((await listCoverRules(context, actor, branchId)).length >= MAX_RULE_COUNT) {
    throw createConflictError('too_many_rules', `A branch can have ${MAX_RULE_COUNT} cover rules at most.`);
  }
  const [rule] = await context.db
    .insert(coverRules)
    .values({ ...values, orgId: actor.orgId, branchId })
    .returning();
  broadcastToManagers(context, actor.orgId, ['cover']);
  return describeRule(rule);
}

export async function updateCoverRule(context, actor, ruleId, values) {
  const rule = await getEditableRule(context, actor, ruleId);
  await context.db.update(coverRules).set(values).where(eq(coverRules.id, ruleId));
  broadcastToManagers(context, actor.orgId, ['cover']);
  return describeRule({ ...rule, ...values });
}

export async function deleteCoverRule(context, actor, ruleId) {
  await getEditableRule(context, actor, ruleId);
  await context.db.delete(coverRules).where(eq(coverRules.id, ruleId));
  broadcastToManagers(context, actor.orgId, ['cover']);
}
