import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../src/lib/logger.js';
import { buildClockEvent } from './factories/clockEvents.js';
import { createTeam } from './factories/teams.js';
import { USER_PASSWORD } from './factories/users.js';
import { setUpServer } from './support/setUpServer.js';

const logLines = [];
const server = await setUpServer({ logger: createLogger('trace', { write: (line) => logLines.push(line) }) });
let team;

beforeEach(async () => {
  team = await createTeam(server, { branch: { lat: 53.9, lng: -1.1, requireLocation: true } });
  logLines.length = 0;
});

/** Makes every insert fail with an error whose message and detail contain the row's values. */
async function rejectInserts(tableName) {
  const { pool } = server.context;
  await pool.query(`alter table ${tableName} add constraint reject_inserts check (false) not valid`);
  onTestFinished(() => pool.query(`alter table ${tableName} drop constraint reject_inserts`));
}

/** Returns the log once it has the entry of `response`. */
async function readLog(response) {
  const isRequestEntry = (line) =>
    line.includes(response.headers['x-request-id']) && line.includes('"route"');
  await expect.poll(() => logLines.some(isRequestEntry)).toBe(true);
  return logLines.join('');
}

it("logs a failed query's constraint under the request id", async () => {
  await rejectInserts('branches');

  const response = await team.owner.client.post('/branches', { name: 'Market Square' });

  expect(JSON.parse(logLines[0])).toMatchObject({
    reqId: response.headers['x-request-id'],
    err: { constraint: 'reject_inserts' },
  });
});

it('logs no password or password hash', async () => {
  await rejectInserts('users');

  const response = await server.anonymousClient.post('/auth/signup', {
    name: 'Alex',
    email: 'alex@example.com',
    password: USER_PASSWORD,
  });

  expect(await readLog(response)).not.toMatch(new RegExp(`${USER_PASSWORD}|argon2id`));
});

it('logs no access token', async () => {
  const response = await team.staff.client.get('/me');

  expect(await readLog(response)).not.toContain(team.staff.tokens.accessToken);
});

it('logs no calendar token from the URL', async () => {
  const token = 'x'.repeat(43);

  const response = await server.anonymousClient.get(`/calendars/${token}/rota.ics`);

  expect(await readLog(response)).not.toContain(token);
});

it('logs no coordinate', async () => {
  await rejectInserts('time_entries');

  const response = await team.staff.client.post(
    '/time/clock-in',
    buildClockEvent(team, { position: { status: 'located', lat: 53.912345, lng: -1.1 } }),
  );

  expect(await readLog(response)).not.toContain('53.912345');
});

it('logs no health text', async () => {
  await rejectInserts('sickness_episodes');

  const response = await team.staff.client.post(`/members/${team.staff.id}/sickness`, {
    startDate: '2027-01-12',
    endDate: '2027-01-12',
    notes: 'Migraine',
  });

  expect(await readLog(response)).not.toContain('Migraine');
});
