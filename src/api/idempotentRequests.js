import { randomUUID } from 'expo-crypto';
import { httpClient } from './httpClient';

// The keys of requests whose outcome is unknown, by URL and body.
const unresolvedKeys = new Map();

/** Posts with an `Idempotency-Key` that is reused until the server answers, so that Retry cannot write twice. */
export async function postWithIdempotencyKey(url, body) {
  const requestText = JSON.stringify([url, body]);
  const key = unresolvedKeys.get(requestText) ?? randomUUID();
  unresolvedKeys.delete(requestText);
  try {
    return await httpClient.post(url, body, { headers: { 'Idempotency-Key': key } });
  } catch (error) {
    if (error.isRetryable) unresolvedKeys.set(requestText, key);
    throw error;
  }
}
