import { eq, sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { files } from '../../src/db/schema/files.js';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { SCHEDULED_JOBS } from '../../src/jobs/scheduledJobs.js';
import { createLogger } from '../../src/lib/logger.js';
import { createUploadedFile } from '../factories/files.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const POLL_OPTIONS = { timeout: 20_000 };

const logLines = [];
const server = await setUpServer({ logger: createLogger('warn', { write: (line) => logLines.push(line) }) });
const { pool } = server.context;

async function enqueueAndRunJobs(scheduledJobs) {
  for (const { handler } of scheduledJobs)
    await pool.query('select graphile_worker.add_job($1)', [handler.name]);
  onTestFinished(startJobRunner(server.context, scheduledJobs));
}

const listJobErrors = async () =>
  (await pool.query('select last_error from graphile_worker.jobs')).rows.map((row) => row.last_error);

it('completes every scheduled job', async () => {
  const team = await createTeam(server);
  const file = await createUploadedFile(team, team.staff);
  server.setCurrentTime('2027-01-14T09:00:00Z');

  await enqueueAndRunJobs(SCHEDULED_JOBS);

  await expect.poll(listJobErrors, POLL_OPTIONS).toEqual([]);
  expect(await server.db.$count(files, eq(files.id, file.id))).toBe(0);
});

it('keeps the bound values of a failed query out of the log and the job row', async () => {
  const runInvalidQuery = ({ db }) => db.execute(sql`select ${'confidential'}::uuid`);

  await enqueueAndRunJobs([{ handler: runInvalidQuery, schedule: '0 0 1 1 *' }]);

  await expect
    .poll(listJobErrors, POLL_OPTIONS)
    .toEqual(['runInvalidQuery failed; the server log has the cause']);
  expect(logLines.join('')).toContain('22P02');
  expect(logLines.join('')).not.toContain('confidential');
});
