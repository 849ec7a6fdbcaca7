import { runTransaction } from '../../src/db/transaction.js';
import { seedRota } from './rota.js';
import { seedTeam } from './team.js';

/** Seeds a two-branch pharmacy around the current date. */
export function seedDemoData(context) {
  return runTransaction(context, async (tx) => {
    const demo = await seedTeam(tx);
    await seedRota(tx, demo);
    return demo;
  });
}
