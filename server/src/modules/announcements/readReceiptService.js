import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { announcementReads } from '../../db/schema/announcements.js';
import { memberships } from '../../db/schema/memberships.js';
import { createForbiddenError } from '../../lib/errors.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { compareByName } from '../members/memberResponses.js';
import { getAnnouncement } from './announcementLookup.js';
import { canViewReceipts } from './announcementRules.js';

/** Selects `fields` for the recipients who are still active at the actor's branches. */
function selectReceipts(context, actor, announcementIds, fields) {
  return context.db
    .select(fields)
    .from(announcementReads)
    .innerJoin(memberships, eq(memberships.id, announcementReads.membershipId))
    .where(
      and(
        inArray(announcementReads.announcementId, announcementIds),
        eq(memberships.orgId, actor.orgId),
        eq(memberships.status, 'active'),
        sql`${memberships.branchIds} && ${sql.param(actor.accessibleBranchIds)}`,
      ),
    );
}

/** Maps each of `announcementIds` to `{ readCount, recipientCount }`. */
export async function countReceipts(context, actor, announcementIds) {
  const countsById = new Map(announcementIds.map((id) => [id, { readCount: 0, recipientCount: 0 }]));
  if (announcementIds.length === 0) return countsById;

  const rows = await selectReceipts(context, actor, announcementIds, {
    id: announcementReads.announcementId,
    readCount: count(announcementReads.readAt),
    recipientCount: count(),
  }).groupBy(announcementReads.announcementId);
  for (const { id, ...counts } of rows) countsById.set(id, counts);
  return countsById;
}

export async function listReceipts(context, actor, announcementId) {
  if (!canViewReceipts(actor, await getAnnouncement(context, actor, announcementId)))
    throw createForbiddenError();
  const receipts = await selectReceipts(context, actor, [announcementId], {
    membershipId: memberships.id,
    name: memberships.name,
    readAt: announcementReads.readAt,
  });
  return receipts.sort(compareByName).map((receipt) => ({
    ...receipt,
    ...(receipt.readAt
      ? toLocalDateTime(receipt.readAt, actor.organisation.timezone)
      : { date: null, time: null }),
  }));
}

/** Keeps the time of the first read, and ignores announcements that were not sent to the actor. */
export async function markAnnouncementsRead(context, actor, announcementIds) {
  const { rowCount } = await context.db
    .update(announcementReads)
    .set({ readAt: context.getCurrentTime() })
    .where(
      and(
        eq(announcementReads.membershipId, actor.membershipId),
        inArray(announcementReads.announcementId, announcementIds),
        isNull(announcementReads.readAt),
      ),
    );
  if (rowCount > 0) broadcastToManagers(context, actor.orgId, ['announcements'], [actor.membershipId]);
}
