import { beforeEach, describe, expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.js';
import { publishedShifts } from '../../src/db/schema/rota.js';
import { releaseAbandonedJobs } from '../../src/jobs/abandonedJobs.js';
import { createDraftShift } from '../factories/shifts.js';
import { startPushGateway } from '../support/pushGateway.js';
import {
  createTeamAtRealTime,
  FAULTS,
  interruptRequest,
  POLL_OPTIONS,
  startTeamProcess,
} from './faultInjection.js';

let team;
let draftShift;

const sendPublish = (targetProcess) =>
  targetProcess.createClient(team.manager).post(`/rotas/${draftShift.rotaWeekId}/publish`);

async function countRows() {
  const { db } = team.server;
  return {
    publishedCount: await db.$count(publishedShifts),
    notificationCount: await db.$count(notifications),
  };
}

beforeEach(async () => {
  team = await createTeamAtRealTime();
  draftShift = await createDraftShift(team);
  await team.staff.client.put('/device', { pushToken: 'push-token-1', platform: 'ios' });
});

describe.each(Object.entries(FAULTS))('with %s', (_description, injectFault) => {
  // Notifications are written after the shifts, so the fault arrives with the week half written.
  async function interruptPublish(environment) {
    const serverProcess = await startTeamProcess(team, environment);
    return interruptRequest({
      team,
      serverProcess,
      injectFault,
      tableName: 'notifications',
      sendRequest: sendPublish,
    });
  }

  it('publishes nothing of an interrupted week', async () => {
    await interruptPublish();

    expect(await countRows()).toEqual({ publishedCount: 0, notificationCount: 0 });
  });

  it('publishes, notifies and pushes once when the request is repeated', async () => {
    const gateway = await startPushGateway();

    await sendPublish(await interruptPublish({ PUSH_GATEWAY_URL: gateway.url }));

    await expect
      .poll(async () => ({ ...(await countRows()), pushCount: gateway.batches.flat().length }), POLL_OPTIONS)
      .toEqual({ publishedCount: 1, notificationCount: 1, pushCount: 1 });
  });
});

it('resends a push whose process was killed before the gateway answered', async () => {
  const gateway = await startPushGateway((res, requestCount) => requestCount > 1 && res.json({ logs: [] }));
  const serverProcess = await startTeamProcess(team, { PUSH_GATEWAY_URL: gateway.url });
  await sendPublish(serverProcess);
  await expect.poll(() => gateway.batches, POLL_OPTIONS).toHaveLength(1);
  await FAULTS['a killed process'](team, serverProcess);
  await team.server.context.pool.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'",
  );

  await releaseAbandonedJobs(team.server.context);

  await expect.poll(() => gateway.batches, POLL_OPTIONS).toHaveLength(2);
});
