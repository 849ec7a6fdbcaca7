import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createJobLogger } from '../lib/logger.js';
import { deliverPushMessages } from '../modules/notifications/pushDelivery.js';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 5000;

/** graphile-worker logs and stores an error's message, which for a failed query contains the bound values. */
function createTask(context, handler) {
  return async function runTask(payload) {
    try {
      return await handler(context, payload);
    } catch (error) {
      context.logger.error({ err: error, task: handler.name }, 'Job failed');
      throw new Error(`${handler.name} failed; the server log has the cause`);
    }
  };
}

/** A task is identified by the name of its handler function. */
function buildRunnerOptions(context, scheduledJobs) {
  const handlers = [deliverPushMessages, ...scheduledJobs.map(({ handler }) => handler)];
  // With a `jobKey`, the next occurrence replaces a failed one instead of accumulating behind it.
  const cronItems = scheduledJobs.map(({ handler, schedule }) => ({
    task: handler.name,
    match: schedule,
    options: { jobKey: handler.name },
  }));
  return {
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(context, handler)])),
    parsedCronItems: parseCronItems(cronItems),
  };
}

/** graphile-worker stops itself when a database outage outlasts its retries, so it is restarted until `signal` aborts. */
async function runUntilAborted(context, scheduledJobs, signal) {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run(buildRunnerOptions(context, scheduledJobs));
      await Promise.race([runner.promise, aborted.then(() => runner.stop())]);
    } catch (error) {
      context.logger.error({ err: error }, 'Job runner failed');
    }
    await delay(RESTART_DELAY_MS, undefined, { signal }).catch(() => {});
  }
}

/** Runs push deliveries and `scheduledJobs`. The returned function resolves once the jobs in progress have finished. */
export function startJobRunner(context, scheduledJobs = []) {
  const abortController = new AbortController();
  const completion = runUntilAborted(context, scheduledJobs, abortController.signal);

  return function stopJobRunner() {
    abortController.abort();
    return completion;
  };
}
