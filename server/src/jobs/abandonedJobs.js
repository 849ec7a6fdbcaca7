import { sql } from 'drizzle-orm';

/**
 * Makes the jobs of a killed process available again. graphile-worker would hold their locks for four hours,
 * and no job here runs for five minutes.
 */
export async function releaseAbandonedJobs(context) {
  await context.db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'))`);
}
