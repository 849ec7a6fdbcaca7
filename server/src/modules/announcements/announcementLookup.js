import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { announcementReads, announcements } from '../../db/schema/announcements.js';
import { memberships } from '../../db/schema/memberships.js';
import { createNotFoundError } from '../../lib/errors.js';

/** The `where` condition for announcements to everyone or to any of `branchIds`, a parameter or placeholder. */
export const isAddressedToBranches = (branchIds) =>
  sql`(${announcements.branchId} is null or ${announcements.branchId} = any(${branchIds}))`;

/** The latest unread announcement of `membershipId` at `branchIds`, with the count of all unread ones. */
export const buildLatestUnreadQuery = (db) =>
  db
    .select({
      id: announcements.id,
      authorName: memberships.name,
      body: announcements.body,
      unreadCount: sql`count(*) over ()`,
    })
    .from(announcementReads)
    .innerJoin(announcements, eq(announcements.id, announcementReads.announcementId))
    .innerJoin(memberships, eq(memberships.id, announcements.authorId))
    .where(
      and(
        eq(announcementReads.membershipId, sql.placeholder('membershipId')),
        isNull(announcementReads.readAt),
        isAddressedToBranches(sql.placeholder('branchIds')),
      ),
    )
    .orderBy(desc(announcements.createdAt), desc(announcements.id))
    .limit(1);

/** Converts the rows of `buildLatestUnreadQuery`. */
export function describeUnreadSummary([row]) {
  if (!row) return { unreadCount: 0, latest: null };
  const { unreadCount, ...latest } = row;
  return { unreadCount, latest };
}

/** Throws 404 when the announcement is not in the actor's organisation. */
export async function getAnnouncement(context, actor, announcementId) {
  const [announcement] = await context.db
    .select()
    .from(announcements)
    .where(and(eq(announcements.id, announcementId), eq(announcements.orgId, actor.orgId)));
  if (!announcement) throw createNotFoundError('announcement');
  return announcement;
}
