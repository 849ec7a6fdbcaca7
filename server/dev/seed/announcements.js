import { announcementReads, announcements } from '../../src/db/schema/announcements.js';
import { addDays } from '../../src/lib/dates.js';
import { addMinutes, toInstant } from '../../src/lib/timeZones.js';

const ANNOUNCEMENTS = [
  {
    author: 'daniel',
    branch: 'highStreet',
    dayOffset: -1,
    time: '16:40',
    unreadBy: ['priya', 'marcus', 'leah'],
    body: 'The wholesaler now delivers at 08:30 instead of 10:00. Whoever opens up, please sign for the totes and put the fridge lines away first.',
  },
  {
    author: 'sam',
    branch: 'stationRoad',
    dayOffset: -3,
    time: '12:05',
    unreadBy: ['lukasz'],
    body: 'The car park behind the shop is being resurfaced next week. Park at the station and claim it back under Expenses.',
  },
  {
    author: 'grace',
    dayOffset: -6,
    time: '09:15',
    unreadBy: [],
    body: 'We passed our inspection with every standard met. Thank you all for the work that went into it.\n\nLunch is on me at both branches this Friday.',
  },
];

export async function seedAnnouncements(tx, demo) {
  const { id: orgId, timezone } = demo.organisation;
  for (const { author, branch, dayOffset, time, unreadBy, body } of ANNOUNCEMENTS) {
    const branchId = demo.branches[branch]?.id;
    const createdAt = toInstant(addDays(demo.today, dayOffset), time, timezone);
    const [{ id: announcementId }] = await tx.db
      .insert(announcements)
      .values({ orgId, branchId, authorId: demo.members[author].id, body, createdAt })
      .returning();

    const receipts = Object.entries(demo.members)
      .filter(([key, member]) => key !== author && (!branchId || member.branchIds.includes(branchId)))
      .map(([key, member], index) => ({
        announcementId,
        membershipId: member.id,
        readAt: unreadBy.includes(key) ? null : addMinutes(createdAt, 7 + index * 23),
      }));
    await tx.db.insert(announcementReads).values(receipts);
  }
}
