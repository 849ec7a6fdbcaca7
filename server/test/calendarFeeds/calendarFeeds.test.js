import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { leaveRequests } from '../../src/db/schema/leave.js';
import { memberships } from '../../src/db/schema/memberships.js';
import { insertRow } from '../factories/rows.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let feedPath;

beforeEach(async () => {
  team = await createTeam(server);
  feedPath = (await team.staff.client.post('/calendar-feed')).body.path;
});

/** Returns each event of the feed as a list of unfolded content lines. */
async function fetchEvents() {
  const { text } = await server.anonymousClient.get(feedPath);
  const [, ...eventTexts] = text.replaceAll('\r\n ', '').split('\r\nBEGIN:VEVENT\r\n');
  return eventTexts.map((eventText) => eventText.split('\r\n'));
}

function createLeave(overrides) {
  return insertRow(server, leaveRequests, {
    orgId: team.organisation.id,
    membershipId: team.staff.id,
    type: 'annual',
    status: 'approved',
    startDate: '2027-07-19',
    endDate: '2027-07-23',
    days: 5,
    createdAt: server.context.getCurrentTime(),
    ...overrides,
  });
}

describe('feed content', () => {
  it('writes a summer shift in UTC with the shift id as its UID', async () => {
    const shift = await createPublishedShift(team, { date: '2027-07-12', label: 'Dispenser' });

    expect(await fetchEvents()).toEqual([
      expect.arrayContaining([
        `UID:${shift.id}`,
        'DTSTART:20270712T080000Z',
        'DTEND:20270712T160000Z',
        'SUMMARY:Dispenser at High Street',
      ]),
    ]);
  });

  it("omits drafts, colleagues' shifts and pending leave", async () => {
    await createDraftShift(team);
    await createPublishedShift(team, { membershipId: team.manager.id });
    await createLeave({ status: 'pending' });

    expect(await fetchEvents()).toEqual([]);
  });

  it('writes approved leave as an all-day event with an exclusive end', async () => {
    await createLeave();

    expect(await fetchEvents()).toEqual([
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270719',
        'DTEND;VALUE=DATE:20270724',
        'SUMMARY:Annual leave',
      ]),
    ]);
  });

  it('starts a half day of leave at local noon', async () => {
    await createLeave({ endDate: '2027-07-19', halfStart: true, days: 0.5 });

    expect(await fetchEvents()).toEqual([
      expect.arrayContaining(['DTSTART:20270719T110000Z', 'DTEND:20270719T230000Z']),
    ]);
  });

  it('escapes line breaks and separators in a shift note', async () => {
    await createPublishedShift(team, { note: 'Keys; till\r\nBEGIN:VEVENT' });

    expect(await fetchEvents()).toEqual([
      expect.arrayContaining(['DESCRIPTION:Keys\\; till\\nBEGIN:VEVENT']),
    ]);
  });
});

describe('feed address', () => {
  it('stays the same between requests', async () => {
    const response = await team.staff.client.get('/calendar-feed');

    expect(response.body.path).toBe(feedPath);
  });

  it.each([
    ['a new address is issued', () => team.staff.client.post('/calendar-feed')],
    ['it is revoked', () => team.staff.client.delete('/calendar-feed')],
    [
      'the member is removed',
      () => server.db.update(memberships).set({ status: 'removed' }).where(eq(memberships.id, team.staff.id)),
    ],
  ])('returns 404 after %s', async (_description, revokeAddress) => {
    await revokeAddress();

    const response = await server.anonymousClient.get(feedPath);

    expect(response.status).toBe(404);
  });
});
