import { eq } from 'drizzle-orm';
import { announcementReads, announcements } from '../../db/schema/announcements.js';
import { runTransaction } from '../../db/transaction.js';
import { createForbiddenError } from '../../lib/errors.js';
import { getFirstName } from '../../lib/formatting.js';
import { broadcastToManagers, broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { requireAssignableBranches } from '../members/memberBranches.js';
import { listAccountHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { getAnnouncement } from './announcementLookup.js';
import { canDeleteAnnouncement } from './announcementRules.js';
import { getFeedItem } from './feedService.js';

export function createAnnouncement(context, actor, { branchId, body }) {
  return runTransaction(context, async (tx) => {
    if (branchId) await requireAssignableBranches(tx, actor, [branchId]);
    const [{ id: announcementId }] = await tx.db
      .insert(announcements)
      .values({
        orgId: actor.orgId,
        branchId,
        authorId: actor.membershipId,
        body,
        createdAt: tx.getCurrentTime(),
      })
      .returning({ id: announcements.id });

    const audienceIds = await listAccountHolderIds(tx, actor.orgId, branchId && [branchId]);
    const recipientIds = audienceIds.filter((membershipId) => membershipId !== actor.membershipId);
    if (recipientIds.length > 0) {
      await tx.db
        .insert(announcementReads)
        .values(recipientIds.map((membershipId) => ({ announcementId, membershipId })));
    }

    const announcement = await getFeedItem(tx, actor, announcementId);
    // The notification omits `body`, which can mention sickness and must not outlive a deletion.
    const message = {
      kind: 'announcement',
      title: 'New announcement',
      body: `${getFirstName(actor.name)} posted to ${announcement.branchName ?? 'everyone'}.`,
      path: '/announcements',
    };
    await notifyMembers(
      tx,
      recipientIds.map((membershipId) => ({ ...message, membershipId })),
    );
    broadcastToManagers(tx, actor.orgId, ['announcements'], recipientIds);
    return announcement;
  });
}

export async function deleteAnnouncement(context, actor, announcementId) {
  const announcement = await getAnnouncement(context, actor, announcementId);
  if (!canDeleteAnnouncement(actor, announcement)) throw createForbiddenError();
  await context.db.delete(announcements).where(eq(announcements.id, announcementId));
  broadcastToOrganisation(context, actor.orgId, ['announcements']);
}
