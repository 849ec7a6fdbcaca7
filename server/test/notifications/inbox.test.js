import { beforeEach, expect, it } from 'vitest';
import { notifyMembers } from '../../src/modules/notifications/notifyMembers.js';
import { deleteExpiredNotifications } from '../../src/modules/notifications/inboxService.js';
import { buildMessage, createNotification } from '../factories/notifications.js';
import { createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const fetchUnreadCount = async (member) =>
  (await member.client.get('/notifications/unread-count')).body.unreadCount;

it('lists notifications newest first, in local time', async () => {
  await createNotification(team, team.staff);
  await createNotification(team, team.staff, { createdAt: new Date('2027-07-11T23:30:00Z') });

  const response = await team.staff.client.get('/notifications');

  expect(response.body.items).toMatchObject([
    { date: '2027-07-12', time: '00:30' },
    { date: '2027-01-12', time: '09:41' },
  ]);
});

it('pages notifications with equal timestamps without a gap or repeat', async () => {
  await notifyMembers(server.context, Array(101).fill(buildMessage(team.staff)));

  const { body: firstPage } = await team.staff.client.get('/notifications');
  const { body: lastPage } = await team.staff.client.get('/notifications', { cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(101);
  expect(lastPage).toMatchObject({ items: [{}], nextCursor: null });
});

it('marks one notification as read and returns its path', async () => {
  const notification = await createNotification(team, team.staff, { path: '/leave' });
  await createNotification(team, team.staff);

  const response = await team.staff.client.post(`/notifications/${notification.id}/read`);

  expect(response.body).toMatchObject({ isRead: true, path: '/leave' });
  expect(await fetchUnreadCount(team.staff)).toBe(1);
});

it("marks only the caller's inbox as read", async () => {
  await notifyMembers(server.context, [buildMessage(team.staff), buildMessage(team.manager)]);

  await team.staff.client.post('/notifications/read-all');

  expect([await fetchUnreadCount(team.staff), await fetchUnreadCount(team.manager)]).toEqual([0, 1]);
});

it('deletes only the notifications that are over 180 days old', async () => {
  await createNotification(team, team.staff, { createdAt: new Date('2026-07-16T09:40:00Z') });
  const recentNotification = await createNotification(team, team.staff, {
    createdAt: new Date('2026-07-16T09:42:00Z'),
  });

  await deleteExpiredNotifications(server.context);

  expect(await listMemberNotifications(server, team.staff)).toEqual([recentNotification]);
});
