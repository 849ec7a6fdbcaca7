import { and, eq, sql } from 'drizzle-orm';
import { clockEvents } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../lib/errors.js';
import { getEntry } from '../timeEntries/timeEntryLookup.js';

const insertNewEvent = defineStatement('insert_clock_event', (db) =>
  db
    .insert(clockEvents)
    .values({
      // Takes the lock of `lockMemberships` without a round trip of its own.
      membershipId: sql`(select id from memberships where id = ${sql.placeholder('membershipId')} for no key update)`,
      eventId: sql.placeholder('eventId'),
      entryId: sql.placeholder('entryId'),
      type: sql.placeholder('type'),
      occurredAt: sql.placeholder('occurredAt'),
      receivedAt: sql.placeholder('receivedAt'),
    })
    .onConflictDoNothing()
    .returning({ eventId: clockEvents.eventId }),
);

const isSameEvent = (actor, { eventId }) =>
  and(eq(clockEvents.membershipId, actor.membershipId), eq(clockEvents.eventId, eventId));

async function getFirstResult(tx, actor, event) {
  const [{ entryId, refusal }] = await tx.db.select().from(clockEvents).where(isSameEvent(actor, event));
  return refusal ? { refusal } : { entry: await getEntry(tx, actor, entryId) };
}

async function applyNewEvent(tx, actor, event, applyEvent) {
  try {
    return { entry: await applyEvent(tx, actor, event) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fieldErrors } = error;
    const refusal = { status, code, message, fieldErrors };
    await tx.db.update(clockEvents).set({ refusal }).where(isSameEvent(actor, event));
    return { refusal };
  }
}

/**
 * Calls `applyEvent(tx, actor, event)` the first time that `event.eventId` arrives, and afterwards repeats its
 * outcome. A refusal is committed too, so that a resend cannot succeed once the state has changed; `applyEvent`
 * must therefore throw before it writes.
 */
export async function applyEventOnce(context, actor, event, applyEvent) {
  const { membershipId } = actor;
  const { eventId, entryId, type, occurredAt } = event;
  const { entry, refusal } = await runTransaction(context, async (tx) => {
    const insertedRows = await insertNewEvent(tx, {
      eventId,
      entryId,
      type,
      occurredAt,
      membershipId,
      receivedAt: tx.getCurrentTime(),
    });
    return insertedRows.length > 0
      ? applyNewEvent(tx, actor, event, applyEvent)
      : getFirstResult(tx, actor, event);
  });
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.fieldErrors);
  return entry;
}

/** Logs `events` as accepted for `entry`, so that their own requests count as resends. */
export function logAppliedEvents(tx, { id: entryId, membershipId }, events) {
  const receivedAt = tx.getCurrentTime();
  return tx.db
    .insert(clockEvents)
    .values(events.map((event) => ({ ...event, entryId, membershipId, receivedAt })))
    .onConflictDoNothing();
}
