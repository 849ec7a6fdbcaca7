import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';
import { hashToken } from './secretTokens.js';

const WINDOW_MINUTES = 15;
const MAX_ACCOUNT_FAILURES = 10;
// A whole team can share one network address.
const MAX_ADDRESS_FAILURES = 200;

function createCounter(context, keyPrefix, subject, maxFailures) {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points: maxFailures,
    duration: WINDOW_MINUTES * 60,
  });
  return { limiter, key: hashToken(subject), maxFailures };
}

async function countAttempt({ limiter, key, maxFailures }) {
  const { consumedPoints } = await limiter.penalty(key);
  if (consumedPoints > maxFailures) {
    const message = `Too many tries. The limit is ${maxFailures} in ${WINDOW_MINUTES} minutes, so please wait and try again.`;
    throw new ApiError(429, 'too_many_attempts', message);
  }
}

/**
 * Runs `attempt` unless the account or address has failed `action` too often. A rejection counts as a
 * failure. Each attempt is counted first and decremented on success, so concurrent guesses cannot pass the limit.
 * Call it outside a transaction.
 */
export async function limitFailedAttempts(context, { action, account, address }, attempt) {
  // The address is counted first, so that a blocked address cannot exhaust an account's attempts.
  const counters = [
    createCounter(context, `${action}:address`, address, MAX_ADDRESS_FAILURES),
    createCounter(context, `${action}:account`, account, MAX_ACCOUNT_FAILURES),
  ];
  for (const counter of counters) await countAttempt(counter);
  const result = await attempt();
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
  return result;
}
