import { runTransaction } from '../../src/db/transaction.js';
import { seedAnnouncements } from './announcements.js';
import { seedCover } from './cover.js';
import { seedDocuments } from './documents.js';
import { seedExpenses } from './expenses.js';
import { seedJoinCodes } from './joinCodes.js';
import { seedLeave } from './leave.js';
import { seedNotifications } from './notifications.js';
import { seedPatterns } from './patterns.js';
import { seedPayroll } from './payroll.js';
import { seedRota } from './rota.js';
import { seedSickness } from './sickness.js';
import { seedStaff } from './staff.js';
import { seedSwaps } from './swaps.js';
import { seedTasks } from './tasks.js';
import { seedTeam } from './team.js';
import { seedTimeEntries } from './timeEntries.js';

/** Seeds a two-branch pharmacy around the current date. Each step can read the rows of the earlier ones. */
export function seedDemoData(context) {
  return runTransaction(context, async (tx) => {
    const demo = await seedTeam(tx);
    await seedRota(tx, demo);
    await seedPatterns(tx, demo);
    await seedJoinCodes(tx, demo);
    await seedStaff(tx, demo);
    await seedLeave(tx, demo);
    await seedSickness(tx, demo);
    await seedTimeEntries(tx, demo);
    await seedCover(tx, demo);
    await seedSwaps(tx, demo);
    await seedTasks(tx, demo);
    await seedAnnouncements(tx, demo);
    await seedExpenses(tx, demo);
    await seedDocuments(tx, demo);
    await seedPayroll(tx, demo);
    await seedNotifications(tx, demo);
    return demo;
  });
}
