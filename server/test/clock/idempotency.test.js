import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { addMinutes } from '../../src/lib/timeZones.js';
import { buildClockEvent, listStaffEntries, sendTapAt } from '../factories/clockEvents.js';
import { createMember, createTeam } from '../factories/teams.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';
import { setUpServer } from '../support/setUpServer.js';

const PROPERTY_TIMEOUT_MS = 120_000;

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postEvent = (action, event) => team.staff.client.post(`/time/${action}`, event);

it('keeps one 482 min entry when two concurrent clock-ins are resent after clock-out', async () => {
  server.setCurrentTime('2027-01-13T08:58:00Z');
  const events = [buildClockEvent(team), buildClockEvent(team)];
  const sendClockIns = () => Promise.all(events.map((event) => postEvent('clock-in', event)));
  const firstResponses = await sendClockIns();
  await sendTapAt(team, 'clock-out', '2027-01-13T17:00:00Z', {
    entryId: firstResponses.find(({ ok }) => ok).body.id,
  });

  const secondResponses = await sendClockIns();

  expect(secondResponses.map(({ status }) => status)).toEqual(firstResponses.map(({ status }) => status));
  expect(await listStaffEntries(team)).toMatchObject([
    { workedMinutes: 482, status: 'closed', flagged: false },
  ]);
});

it('opens one entry from 50 concurrent clock-ins', async () => {
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postEvent('clock-in', buildClockEvent(team))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect(await listStaffEntries(team)).toMatchObject([{ status: 'open' }]);
});

it('gives the same response to 50 concurrent copies of one clock-in', async () => {
  const event = buildClockEvent(team);

  const responses = await Promise.all(Array.from({ length: 50 }, () => postEvent('clock-in', event)));

  expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  expect(await listStaffEntries(team)).toMatchObject([{ id: event.entryId }]);
});

const tapArbitrary = fc.record({
  action: fc.constantFrom('clock-in', 'break-start', 'break-end', 'clock-out'),
  entryIndex: fc.constantFrom(0, 0, 0, 1),
  // A negative step makes an event out of order, or an entry overlap the previous one.
  stepMinutes: fc.integer({ min: -30, max: 300 }),
});

/** Builds a clock-in followed by `taps`, which need not be a valid sequence. */
function buildRequests(taps) {
  const entryIds = [randomUUID(), randomUUID()];
  let occurredAt = new Date('2027-01-08T09:00:00Z');
  return [{ action: 'clock-in', entryIndex: 0, stepMinutes: 0 }, ...taps].map(
    ({ action, entryIndex, stepMinutes }) => {
      occurredAt = addMinutes(occurredAt, stepMinutes);
      return [action, buildClockEvent(team, { entryId: entryIds[entryIndex], occurredAt })];
    },
  );
}

it(
  'changes no entry and repeats each status when any events are resent in any order',
  { timeout: PROPERTY_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.array(tapArbitrary, { maxLength: 6 }),
      fc.array(fc.nat(), { minLength: 1, maxLength: 5 }),
      async (taps, resendIndexes) => {
        team.staff = await createMember(team);
        const requests = buildRequests(taps);
        const firstStatuses = [];
        for (const request of requests) firstStatuses.push((await postEvent(...request)).status);
        const expectedEntries = await listStaffEntries(team);

        for (const index of resendIndexes.map((resendIndex) => resendIndex % requests.length)) {
          expect((await postEvent(...requests[index])).status).toBe(firstStatuses[index]);
        }

        expect(firstStatuses).not.toContain(500);
        expect(await listStaffEntries(team)).toEqual(expectedEntries);
      },
    );

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  },
);
