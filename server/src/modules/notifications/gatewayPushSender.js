// A `PushSender` for a gorush gateway that runs with `core.sync` enabled.

const MAX_BATCH_SIZE = 100;
const REQUEST_TIMEOUT_MS = 30_000;
const INVALID_TOKEN_ERROR = /Unregistered|Requested entity was not found/i;

// iOS needs the bundle id as `topic`, and expo-notifications reads its data from the key `body`.
// On Android a `topic` would broadcast the message.
const getPlatformFields = ({ platform, data }, iosBundleId) =>
  platform === 'ios'
    ? { platform: 1, topic: iosBundleId, sound: 'default', data: { body: data } }
    : { platform: 2, priority: 'high', data };

// The gateway masks tokens in its response, so each notification has one token and is matched by `notif_id`.
function buildRequestBody(messages, iosBundleId) {
  const notifications = messages.map((message, index) => ({
    notif_id: String(index),
    tokens: [message.pushToken],
    title: message.title,
    message: message.body,
    ...getPlatformFields(message, iosBundleId),
  }));
  return JSON.stringify({ notifications });
}

function getMessageStatus(logs, index) {
  const failure = logs.find((log) => log.type === 'failed-push' && log.notif_id === String(index));
  if (!failure) return 'sent';
  return INVALID_TOKEN_ERROR.test(failure.error) ? 'invalidToken' : 'failed';
}

/** @returns {import('./pushDelivery.js').PushSender} */
export function createGatewayPushSender({ pushGatewayUrl, iosBundleId }, logger) {
  async function sendBatch(messages) {
    try {
      const response = await fetch(`${pushGatewayUrl.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: buildRequestBody(messages, iosBundleId),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Push gateway returned status ${response.status}`);

      // The status is 200 even when deliveries fail; `logs` lists the failures.
      const logs = (await response.json()).logs ?? [];
      if (logs.length > 0)
        logger.warn({ errors: [...new Set(logs.map((log) => log.error))] }, 'Push deliveries failed');
      return messages.map((_, index) => getMessageStatus(logs, index));
    } catch (error) {
      logger.warn({ err: error }, 'Push gateway request failed');
      return messages.map(() => 'failed');
    }
  }

  return {
    async sendMessages(messages) {
      const statuses = [];
      for (let offset = 0; offset < messages.length; offset += MAX_BATCH_SIZE) {
        statuses.push(...(await sendBatch(messages.slice(offset, offset + MAX_BATCH_SIZE))));
      }
      return statuses;
    },
  };
}
