import { and, count, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { devices, notificationPreferences, notifications } from '../../db/schema/notifications.js';
import { defineStatement } from '../../db/statements.js';

/**
 * @typedef {object} PushMessage
 * @property {string} pushToken
 * @property {'ios' | 'android'} platform
 * @property {string} title
 * @property {string} body
 * @property {{ notificationId: string }} data Never the path, which can disclose sickness.
 *
 * @typedef {object} PushSender
 * @property {(messages: PushMessage[]) => Promise<('sent' | 'invalidToken' | 'failed')[]>} sendMessages
 *   Resolves to the status of each message, in order.
 */

// With graphile-worker's exponential backoff, 10 attempts span about 3.5 hours.
const MAX_ATTEMPT_COUNT = 10;
// Apple and Google reject a payload over 4 KB.
const MAX_TEXT_LENGTH = 200;

const insertDeliveryJob = defineStatement('insert_push_delivery_job', (db) => {
  const deliveries = sql`json_agg(json_build_object('notificationId', ${notifications.id}, 'deviceId', ${devices.id}))`;
  return db
    .select({
      job: sql`graphile_worker.add_job('deliverPushMessages', ${deliveries}, max_attempts => ${MAX_ATTEMPT_COUNT})`,
    })
    .from(notifications)
    .innerJoin(devices, eq(devices.membershipId, notifications.membershipId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.membershipId, notifications.membershipId))
    .where(
      and(
        sql`${notifications.id} = any(${sql.placeholder('notificationIds')})`,
        sql`(${notifications.kind} = any(${notificationPreferences.mutedKinds})) is not true`,
      ),
    )
    .having(gt(count(), 0));
});

/** Enqueues one job with a delivery for each device of each recipient who has not muted the kind. */
export async function enqueuePushDeliveries(tx, notificationIds) {
  await insertDeliveryJob(tx, { notificationIds });
}

const getDeliveryKey = ({ notificationId, deviceId }) => `${notificationId}:${deviceId}`;

function truncateText(text) {
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…` : text;
}

/** @returns {PushMessage} */
function buildPushMessage({ notificationId, pushToken, platform, title, body }) {
  return {
    pushToken,
    platform,
    title: truncateText(title),
    body: truncateText(body),
    data: { notificationId },
  };
}

/** Omits a delivery whose notification has been read, or whose device no longer belongs to the recipient. */
async function loadDueDeliveries(context, deliveries) {
  const deliveryKeys = new Set(deliveries.map(getDeliveryKey));
  const notificationIds = deliveries.map((delivery) => delivery.notificationId);
  const rows = await context.db
    .select({
      notificationId: notifications.id,
      title: notifications.title,
      body: notifications.body,
      deviceId: devices.id,
      pushToken: devices.pushToken,
      platform: devices.platform,
    })
    .from(notifications)
    .innerJoin(devices, eq(devices.membershipId, notifications.membershipId))
    .where(and(inArray(notifications.id, notificationIds), isNull(notifications.readAt)));
  return rows.filter((row) => deliveryKeys.has(getDeliveryKey(row)));
}

/**
 * A graphile-worker batch job. It returns one promise for each of `deliveries`, and only the rejected ones
 * are retried.
 *
 * @param {{ notificationId: string, deviceId: string }[]} deliveries
 */
export async function deliverPushMessages(context, deliveries) {
  if (!context.pushSender) return undefined;
  const dueDeliveries = await loadDueDeliveries(context, deliveries);
  const statuses = await context.pushSender.sendMessages(dueDeliveries.map(buildPushMessage));
  const listByStatus = (status) => dueDeliveries.filter((_, index) => statuses[index] === status);

  const invalidDeviceIds = listByStatus('invalidToken').map(({ deviceId }) => deviceId);
  await context.db.delete(devices).where(inArray(devices.id, invalidDeviceIds));

  const failedKeys = new Set(listByStatus('failed').map(getDeliveryKey));
  return deliveries.map(async (delivery) => {
    if (failedKeys.has(getDeliveryKey(delivery)))
      throw new Error(`Push to device ${delivery.deviceId} failed`);
  });
}
