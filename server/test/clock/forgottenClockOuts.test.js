import { beforeEach, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/transaction.js';
import { flagForgottenClockOuts } from '../../src/modules/clock/forgottenClockOuts.js';
import { flagOpenEntry } from '../../src/modules/clock/removal.js';
import { listStaffEntries, sendTapAt } from '../factories/clockEvents.js';
import { createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const NEXT_EVENING = '2027-10-31T19:55:00Z';

const server = await setUpServer();
let team;
let entryId;

// 20:00 BST on the night that the clocks go back.
beforeEach(async () => {
  team = await createTeam(server);
  entryId = (await sendTapAt(team, 'clock-in', '2027-10-30T19:00:00Z')).body.id;
});

function runJobAt(isoInstant) {
  server.setCurrentTime(isoInstant);
  return flagForgottenClockOuts(server.context);
}

const sendFinishTime = (time) =>
  sendTapAt(team, 'clock-out', NEXT_EVENING, { entryId, finishedAt: { date: '2027-10-31', time } });

it.each([
  ['2027-10-31T08:59:00Z', false],
  ['2027-10-31T09:00:00Z', true],
])('leaves the entry open at %s with flagged %s', async (isoInstant, flagged) => {
  await runJobAt(isoInstant);

  expect(await listStaffEntries(team)).toMatchObject([{ status: 'open', flagged }]);
});

it('notifies the member once when jobs run concurrently and repeatedly', async () => {
  await Promise.all([runJobAt(NEXT_EVENING), runJobAt(NEXT_EVENING)]);
  await runJobAt(NEXT_EVENING);

  expect(await listMemberNotifications(server, team.staff)).toMatchObject([
    { title: 'Did you forget to clock out?', path: '/clock' },
  ]);
});

it('closes the entry at the given 08:00 with 780 min, still flagged', async () => {
  await runJobAt(NEXT_EVENING);

  expect((await sendFinishTime('08:00')).body).toMatchObject({
    workedMinutes: 780,
    needsReview: true,
    offline: false,
  });
});

it('keeps original times without a clock-out after a typed finish time', async () => {
  expect((await sendFinishTime('08:00')).body.originalTimes).toMatchObject({
    startTime: '20:00',
    endTime: null,
  });
});

it('accepts the next clock-in after the finish time', async () => {
  await sendFinishTime('08:00');

  expect((await sendTapAt(team, 'clock-in', NEXT_EVENING)).body).toMatchObject({
    status: 'open',
    flagged: false,
  });
});

it('returns 400 for a finish time in the future', async () => {
  expect((await sendFinishTime('19:56')).status).toBe(400);
});

it('discards a break that started after the finish time', async () => {
  await sendTapAt(team, 'break-start', '2027-10-31T08:30:00Z', { entryId });

  expect((await sendFinishTime('08:00')).body).toMatchObject({ breaks: [], workedMinutes: 780 });
});

it('clears the flag when a timely clock-out arrives late from an offline phone', async () => {
  await runJobAt(NEXT_EVENING);

  const response = await sendTapAt(team, 'clock-out', NEXT_EVENING, {
    entryId,
    occurredAt: '2027-10-31T06:00:00Z',
  });

  expect(response.body).toMatchObject({ flagged: false, offline: true });
});

it('flags the open entry of a removed member', async () => {
  await runTransaction(server.context, (tx) => flagOpenEntry(tx, team.staff));

  expect(await listStaffEntries(team)).toMatchObject([{ status: 'open', flags: ['memberRemoved'] }]);
});
