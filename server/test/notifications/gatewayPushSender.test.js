import { expect, it } from 'vitest';
import { createLogger } from '../../src/lib/logger.js';
import { createGatewayPushSender } from '../../src/modules/notifications/gatewayPushSender.js';
import { startPushGateway } from '../support/pushGateway.js';

const data = { notificationId: 'notification-1' };
const iosMessage = { pushToken: 'token-1', platform: 'ios', title: 'Title', body: 'Body', data };

const buildFailureLog = (index, error) => ({
  type: 'failed-push',
  notif_id: String(index),
  token: '***',
  error,
});

async function startGateway(sendResponse) {
  const { batches, url } = await startPushGateway(sendResponse);
  const config = { pushGatewayUrl: url, iosBundleId: 'com.example.app' };
  return { batches, sender: createGatewayPushSender(config, createLogger('silent')) };
}

it('sends an iOS message with the bundle id as its topic and its data under body', async () => {
  const { sender, batches } = await startGateway();

  await sender.sendMessages([iosMessage]);

  expect(batches).toMatchObject([
    [{ platform: 1, tokens: ['token-1'], topic: 'com.example.app', data: { body: data } }],
  ]);
});

it('sends an Android message without a topic', async () => {
  const { sender, batches } = await startGateway();

  await sender.sendMessages([{ ...iosMessage, platform: 'android' }]);

  expect(batches).toEqual([
    [
      {
        notif_id: '0',
        platform: 2,
        priority: 'high',
        tokens: ['token-1'],
        title: 'Title',
        message: 'Body',
        data,
      },
    ],
  ]);
});

it('matches failure logs to messages by notif_id', async () => {
  const logs = [
    buildFailureLog(3, 'Requested entity was not found.'),
    buildFailureLog(0, 'Unregistered'),
    buildFailureLog(2, 'ServiceUnavailable'),
  ];
  const { sender } = await startGateway((res) => res.json({ logs }));

  const statuses = await sender.sendMessages(Array(4).fill(iosMessage));

  expect(statuses).toEqual(['invalidToken', 'sent', 'failed', 'invalidToken']);
});

it('sends 100 messages a request, and fails only the batch that is refused', async () => {
  const { sender, batches } = await startGateway((res, requestCount) =>
    requestCount === 1 ? res.json({ logs: [] }) : res.sendStatus(503),
  );

  const statuses = await sender.sendMessages(Array(101).fill(iosMessage));

  expect(batches.map((batch) => batch.length)).toEqual([100, 1]);
  expect(statuses).toEqual([...Array(100).fill('sent'), 'failed']);
});

it.each([
  ['closes the connection', (res) => res.destroy()],
  ['returns a body that is not JSON', (res) => res.send('<html>')],
])('reports failure when the gateway %s', async (_description, sendResponse) => {
  const { sender } = await startGateway(sendResponse);

  expect(await sender.sendMessages([iosMessage])).toEqual(['failed']);
});
