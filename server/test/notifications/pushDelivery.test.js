import { beforeEach, describe, expect, it, vi } from 'vitest';
import { devices } from '../../src/db/schema/notifications.js';
import { runTransaction } from '../../src/db/transaction.js';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { createLogger } from '../../src/lib/logger.js';
import { notifyMembers } from '../../src/modules/notifications/notifyMembers.js';
import { buildMessage } from '../factories/notifications.js';
import { createDraftShift } from '../factories/shifts.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createSignedInUser, createUserSession } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer({ logger: createLogger('silent') });
const { pool } = server.context;
let team;

const registerDevice = ({ client }, pushToken) => client.put('/device', { pushToken, platform: 'ios' });

const notifyMember = (member, overrides) => notifyMembers(server.context, [buildMessage(member, overrides)]);

const listPushTokens = (records) => records.map(({ pushToken }) => pushToken).sort();

const countDueJobs = async () =>
  (await pool.query('select from graphile_worker.jobs where run_at <= now()')).rowCount;

/** Makes every job due, runs each once, and returns the messages that reached the sender. */
async function runPushJobs(statusesByToken = {}) {
  const sendMessages = vi.fn(async (messages) =>
    messages.map(({ pushToken }) => statusesByToken[pushToken] ?? 'sent'),
  );
  await pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );

  const stopJobRunner = startJobRunner({ ...server.context, pushSender: { sendMessages } });
  await expect.poll(countDueJobs, { timeout: 20_000 }).toBe(0);
  await stopJobRunner();
  return sendMessages.mock.calls.flat(2);
}

beforeEach(async () => {
  await server.db.delete(devices);
  team = await createTeam(server);
  await registerDevice(team.staff, 'staff-phone');
});

describe('delivery', () => {
  it('pushes a publish to the affected member only', async () => {
    await registerDevice(team.owner, 'owner-phone');
    const shift = await createDraftShift(team);

    await team.manager.client.post(`/rotas/${shift.rotaWeekId}/publish`);

    expect(await runPushJobs()).toMatchObject([
      { pushToken: 'staff-phone', title: 'Your rota for 11 – 17 Jan is ready' },
    ]);
  });

  it('sends the notification id instead of the path', async () => {
    await notifyMember(team.staff, { kind: 'leave', path: '/sickness/1' });

    expect(await runPushJobs()).toEqual([
      {
        pushToken: 'staff-phone',
        platform: 'ios',
        title: 'Your rota is ready',
        body: 'You have 3 shifts.',
        data: { notificationId: expect.any(String) },
      },
    ]);
  });

  it('truncates a long body between characters', async () => {
    await notifyMember(team.staff, { body: '🎉'.repeat(2000) });

    expect(await runPushJobs()).toMatchObject([{ body: `${'🎉'.repeat(199)}…` }]);
  });

  it('enqueues no job when the transaction rolls back', async () => {
    const transaction = runTransaction(server.context, async (tx) => {
      await notifyMembers(tx, [buildMessage(team.staff)]);
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await countDueJobs()).toBe(0);
  });

  it('adds a muted kind to the inbox without a push', async () => {
    await team.staff.client.put('/notification-preferences', { mutedKinds: ['task'], reminderMinutes: 60 });

    await notifyMember(team.staff, { kind: 'task', title: 'Muted' });
    await notifyMember(team.staff, { title: 'Enabled' });

    expect(await runPushJobs()).toMatchObject([{ title: 'Enabled' }]);
    expect((await team.staff.client.get('/notifications')).body.items).toHaveLength(2);
  });

  it('retries only the device that failed', async () => {
    await registerDevice(await createUserSession(server, team.staff.userId), 'staff-tablet');
    await notifyMember(team.staff);

    const firstAttempt = await runPushJobs({ 'staff-tablet': 'failed' });
    const secondAttempt = await runPushJobs();

    expect(listPushTokens(firstAttempt)).toEqual(['staff-phone', 'staff-tablet']);
    expect(listPushTokens(secondAttempt)).toEqual(['staff-tablet']);
  });

  it('deletes a device whose token is invalid', async () => {
    await registerDevice(team.owner, 'owner-phone');
    await notifyMembers(server.context, [buildMessage(team.staff), buildMessage(team.owner)]);

    await runPushJobs({ 'staff-phone': 'invalidToken' });

    expect(listPushTokens(await server.db.select().from(devices))).toEqual(['owner-phone']);
  });

  it.each([
    ['the inbox is read', () => team.staff.client.post('/notifications/read-all')],
    [
      'sign-out',
      () => server.anonymousClient.post('/auth/logout', { refreshToken: team.staff.tokens.refreshToken }),
    ],
    ['another user registers the same token', () => registerDevice(team.manager, 'staff-phone')],
  ])('drops a queued push after %s', async (_description, changeState) => {
    await notifyMember(team.staff);

    await changeState();

    expect(await runPushJobs()).toEqual([]);
  });
});

describe('PUT /device', () => {
  it("replaces the auth session's previous token", async () => {
    await registerDevice(team.staff, 'rotated-token');

    expect(listPushTokens(await server.db.select().from(devices))).toEqual(['rotated-token']);
  });

  it('accepts a pending member', async () => {
    const response = await registerDevice(await createMember(team, { status: 'pending' }), 'pending-phone');

    expect(response.status).toBe(204);
  });

  it('returns 409 for a user without a membership', async () => {
    const response = await registerDevice(await createSignedInUser(server), 'new-phone');

    expect(response).toMatchObject({ status: 409, body: { code: 'membership_required' } });
  });
});
