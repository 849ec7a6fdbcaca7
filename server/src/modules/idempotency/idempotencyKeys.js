// For writes that no constraint or version protects from being applied twice after a lost response.
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { idempotencyKeys } from '../../db/schema/idempotency.js';
import { runTransaction } from '../../db/transaction.js';
import { addMinutes } from '../../lib/timeZones.js';

const RETENTION_MINUTES = 24 * 60;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.uuid('Idempotency-Key must be a UUID').optional().meta({
    description: 'Repeating a key within 24 hours returns the first result instead of writing again.',
  }),
});

/** Runs `operation(tx)` once for the request's `Idempotency-Key`, and resolves to its JSON-serialisable result. */
export function runIdempotentWrite(context, { actor: { membershipId }, input }, operation) {
  const key = input.headers['idempotency-key'];
  if (!key) return operation(context);

  return runTransaction(context, async (tx) => {
    const isRequestKey = and(eq(idempotencyKeys.membershipId, membershipId), eq(idempotencyKeys.key, key));
    // A concurrent request with the same key waits here until the first has committed or rolled back.
    const { rowCount } = await tx.db
      .insert(idempotencyKeys)
      .values({ membershipId, key, createdAt: tx.getCurrentTime() })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const [{ result }] = await tx.db.select().from(idempotencyKeys).where(isRequestKey);
      return result;
    }
    const result = await operation(tx);
    await tx.db.update(idempotencyKeys).set({ result }).where(isRequestKey);
    return result;
  });
}

export async function deleteExpiredIdempotencyKeys(context) {
  await context.db
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, addMinutes(context.getCurrentTime(), -RETENTION_MINUTES)));
}
