import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { announcementReads, announcements } from '../../db/schema/announcements.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { isAddressedToBranches } from './announcementLookup.js';
import { canDeleteAnnouncement, canViewReceipts } from './announcementRules.js';
import { countReceipts } from './readReceiptService.js';

function selectFeedRows(context, actor, condition) {
  return context.db
    .select({
      ...getTableColumns(announcements),
      authorName: memberships.name,
      branchName: branches.name,
      isUnread: and(isNotNull(announcementReads.membershipId), isNull(announcementReads.readAt)),
    })
    .from(announcements)
    .innerJoin(memberships, eq(memberships.id, announcements.authorId))
    .leftJoin(branches, eq(branches.id, announcements.branchId))
    .leftJoin(
      announcementReads,
      and(
        eq(announcementReads.announcementId, announcements.id),
        eq(announcementReads.membershipId, actor.membershipId),
      ),
    )
    .where(
      and(
        eq(announcements.orgId, actor.orgId),
        isAddressedToBranches(sql.param(actor.accessibleBranchIds)),
        condition,
      ),
    );
}

async function describeFeedRows(context, actor, rows) {
  const countedIds = rows.filter((row) => canViewReceipts(actor, row)).map(({ id }) => id);
  const receiptCountsById = await countReceipts(context, actor, countedIds);
  return rows.map((row) => {
    const { id, body, authorName, branchName, createdAt, isUnread } = row;
    return {
      id,
      body,
      authorName,
      branchName,
      createdAt,
      isUnread,
      ...toLocalDateTime(createdAt, actor.organisation.timezone),
      receiptCounts: receiptCountsById.get(id) ?? null,
      canDelete: canDeleteAnnouncement(actor, row),
    };
  });
}

export async function listFeedItems(context, actor, cursor) {
  const query = selectFeedRows(context, actor, isAfterCursor(announcements, cursor));
  const { items, nextCursor } = await selectPage(query, announcements);
  return { items: await describeFeedRows(context, actor, items), nextCursor };
}

export async function getFeedItem(context, actor, announcementId) {
  const rows = await selectFeedRows(context, actor, eq(announcements.id, announcementId));
  const [item] = await describeFeedRows(context, actor, rows);
  return item;
}
