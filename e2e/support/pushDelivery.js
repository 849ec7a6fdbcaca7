import { expect } from '@playwright/test';
import { createFakePushSender } from '../../server/dev/fakePushSender.js';
import { devices } from '../../server/src/db/schema/notifications.js';
import { startJobRunner } from '../../server/src/jobs/jobRunner.js';

/** Runs the push jobs of `server` through the fake sender. Returns the function that stops them. */
export function startPushDelivery({ context }) {
  context.pushSender = createFakePushSender(context.socketServer);
  return startJobRunner(context);
}

/** Waits until the server and the fake sender both have the push token of a device of `member`. */
export async function waitForPushRegistration({ db, context }, member) {
  const isRegistered = ({ membershipId, pushToken }) =>
    membershipId === member.id && context.pushSender.registeredTokens.has(pushToken);
  await expect.poll(async () => (await db.select().from(devices)).some(isRegistered)).toBe(true);
}
