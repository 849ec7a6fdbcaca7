import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { cancelPendingSwaps } from './swapCancellation.js';
import { hasParticipant } from './swapLookup.js';

export async function cancelMemberSwaps(tx, member) {
  await cancelPendingSwaps(tx, hasParticipant(member.id), member.id);
  broadcastToOrganisation(tx, member.orgId, ['swaps']);
}
