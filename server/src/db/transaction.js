import { createDatabase } from './connection.js';

// One Drizzle instance for each connection lets `defineStatement` reuse statements between transactions.
const databasesByClient = new WeakMap();

function getClientDatabase(client) {
  if (!databasesByClient.has(client)) databasesByClient.set(client, createDatabase(client));
  return databasesByClient.get(client);
}

/**
 * Calls `operation` with `tx`, a copy of `context` whose `db` is in a transaction.
 * When `context` is already such a copy, `operation` joins its transaction.
 */
export async function runTransaction(context, operation) {
  if (context.commitCallbacks) return operation(context);

  const client = await context.pool.connect();
  try {
    const tx = { ...context, db: getClientDatabase(client), commitCallbacks: [] };
    const result = await tx.db.transaction(() => operation(tx));
    tx.commitCallbacks.forEach((callback) => callback());
    return result;
  } finally {
    client.release();
  }
}

/** Calls `callback` once the transaction of `context` has committed, or immediately outside one. */
export function runAfterCommit(context, callback) {
  if (context.commitCallbacks) context.commitCallbacks.push(callback);
  else callback();
}
