import { beforeEach, describe, expect, it } from 'vitest';
import { announcements } from '../../src/db/schema/announcements.js';
import { createAnnouncement } from '../factories/announcements.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const getFeed = async (member, query) => (await member.client.get('/announcements', query)).body;
const markRead = (member, { id }) => member.client.post('/announcements/read', { ids: [id] });
const listReceipts = async (member, { id }) =>
  (await member.client.get(`/announcements/${id}/receipts`)).body;
const createOtherBranchMember = async (overrides) =>
  createMember(team, { branchIds: [(await createBranch(team)).id], ...overrides });

describe('POST /announcements', () => {
  it('notifies only the other members of the branch', async () => {
    const otherBranchMember = await createOtherBranchMember();

    await createAnnouncement(team);

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { body: 'Maya posted to High Street.' },
    ]);
    expect(await listMemberNotifications(server, team.manager)).toEqual([]);
    expect(await listMemberNotifications(server, otherBranchMember)).toEqual([]);
  });

  it('reaches every branch when branchId is null', async () => {
    const otherBranchMember = await createOtherBranchMember();

    await createAnnouncement(team, { branchId: null });

    expect((await getFeed(otherBranchMember)).items).toMatchObject([{ branchName: null, isUnread: true }]);
  });

  it('returns a field error that names the length limit', async () => {
    const response = await team.manager.client.post('/announcements', {
      branchId: null,
      body: 'a'.repeat(5001),
    });

    expect(response.body.fieldErrors).toEqual({ body: 'Use 5,000 characters or fewer.' });
  });
});

describe('GET /announcements', () => {
  it('pages 101 announcements with the same creation time', async () => {
    const row = {
      orgId: team.organisation.id,
      authorId: team.owner.id,
      body: 'Notice',
      createdAt: new Date('2027-01-04'),
    };
    await server.db.insert(announcements).values(Array(101).fill(row));

    const firstPage = await getFeed(team.staff);
    const secondPage = await getFeed(team.staff, { cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ items: [{ body: 'Notice' }], nextCursor: null });
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });

  it('shows an earlier announcement to a new member without marking it unread', async () => {
    await createAnnouncement(team);

    expect((await getFeed(await createMember(team))).items).toMatchObject([{ isUnread: false }]);
  });
});

describe('read receipts', () => {
  it('lists who has and has not read, with the time of the first read', async () => {
    const announcement = await createAnnouncement(team);
    await markRead(team.staff, announcement);
    server.setCurrentTime('2027-01-12T15:00:00Z');
    await markRead(team.staff, announcement);

    expect(await listReceipts(team.manager, announcement)).toMatchObject([
      { name: 'Olivia Grant', readAt: null },
      { name: 'Tom Hale', date: '2027-01-12', time: '09:41' },
    ]);
  });

  it('excludes removed members and members without an account from the counts', async () => {
    await createMember(team, { userId: null });
    await markRead(team.owner, await createAnnouncement(team));
    await team.manager.client.post(`/members/${team.staff.id}/remove`);

    expect((await getFeed(team.manager)).items[0].receiptCounts).toEqual({ readCount: 1, recipientCount: 1 });
  });

  it("limits an organisation-wide announcement's receipts to the caller's branches", async () => {
    await createOtherBranchMember();
    const announcement = await createAnnouncement(team, { branchId: null });

    expect(await listReceipts(team.manager, announcement)).toHaveLength(2);
    expect(await listReceipts(team.owner, announcement)).toHaveLength(3);
  });
});

describe('DELETE /announcements/:id', () => {
  it('removes the announcement from the feed', async () => {
    const { id } = await createAnnouncement(team);

    await team.manager.client.delete(`/announcements/${id}`);

    expect((await getFeed(team.staff)).items).toEqual([]);
  });

  it("returns 403 when a Manager deletes another author's organisation-wide announcement", async () => {
    const { id } = await createAnnouncement(team, { author: team.owner, branchId: null });

    expect((await team.manager.client.delete(`/announcements/${id}`)).status).toBe(403);
  });
});

describe('announcements of GET /me/week', () => {
  async function getStaffSummary() {
    const { body } = await team.staff.client.get('/me/week');
    return body.announcements;
  }

  it('returns the unread count and the latest unread announcement', async () => {
    await createAnnouncement(team);
    server.setCurrentTime('2027-01-12T09:42:00Z');
    const { id } = await createAnnouncement(team, { body: 'We close early.' });

    expect(await getStaffSummary()).toEqual({
      unreadCount: 2,
      latest: { id, authorName: 'Maya Patel', body: 'We close early.' },
    });
  });

  it('returns no announcement once all are read', async () => {
    await markRead(team.staff, await createAnnouncement(team));

    expect(await getStaffSummary()).toEqual({ unreadCount: 0, latest: null });
  });
});
