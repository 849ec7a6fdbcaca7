import { and, eq, ne } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { devices } from '../../db/schema/notifications.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError } from '../../lib/errors.js';

/**
 * Makes `pushToken` the only token of the auth session, taking it from whoever used the phone before.
 * A pending member can register, so that their admission is pushed.
 */
export function registerDevice(context, { id: authSessionId, membershipId }, { pushToken, platform }) {
  return runTransaction(context, async (tx) => {
    // The lock stops a registration from outliving a concurrent removal.
    const [member] = await lockMemberships(tx, [membershipId]);
    if (!member || member.status === 'removed') {
      throw createConflictError('membership_required', 'Join an organisation first.');
    }

    const values = { authSessionId, membershipId, pushToken, platform };
    await tx.db
      .delete(devices)
      .where(and(eq(devices.authSessionId, authSessionId), ne(devices.pushToken, pushToken)));
    await tx.db.insert(devices).values(values).onConflictDoUpdate({ target: devices.pushToken, set: values });
  });
}

export async function revokeMemberDevices(tx, membershipId) {
  await tx.db.delete(devices).where(eq(devices.membershipId, membershipId));
}
