import { eq, sql } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { defineStatement } from '../../db/statements.js';

const selectSetupProgress = defineStatement('select_setup_progress', (db) => {
  const orgId = sql.placeholder('orgId');
  return db
    .select({
      hasStaff: sql`exists (select from memberships where org_id = ${orgId} offset 1)`,
      hasCover: sql`exists (select from branches where org_id = ${orgId} and min_cover @? '$.* ? (@ > 0)')`,
      hasPublishedWeek: sql`exists (
        select from branches join rota_weeks on rota_weeks.branch_id = branches.id
        where branches.org_id = ${orgId} and rota_weeks.status = 'published')`,
    })
    .from(organisations)
    .where(eq(organisations.id, orgId));
});

const SETUP_PERIOD_MS = 60 * 24 * 60 * 60 * 1000;

/** Returns the set-up steps for the Owner of an organisation in its first 60 days, until all are done. */
export async function findSetupProgress(context, actor) {
  if (!actor.isOwner || context.getCurrentTime() - actor.organisation.createdAt > SETUP_PERIOD_MS)
    return null;
  const [progress] = await selectSetupProgress(context, { orgId: actor.orgId });
  return Object.values(progress).every(Boolean) ? null : progress;
}
