import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { announcementReads, announcements } from '../../db/schema/announcements.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';

/** The `where` condition for announcements to everyone or to any of `branchIds`, a parameter or placeholder. */
export const isAddressedToBranches = (branchIds) =>
  sql`(${announcements.branchId} is null or ${announcements.branchId} = any(${branchIds}))`;

const selectLatestUnread = defineStatement('select_latest_unread_announcement', (db) =>
  db
    .select({
      id: announcements.id,
      authorName: memberships.name,
      body: announcements.body,
      unreadCount: sql`count(*) over ()`.mapWith(Number),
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
    .limit(1),
);

export async function getUnreadSummary(context, actor) {
  const [row] = await selectLatestUnread(context, {
    membershipId: actor.membershipId,
    branchIds: actor.accessibleBranchIds,
  });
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
