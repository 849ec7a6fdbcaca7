import { eq } from 'drizzle-orm';
import { contracts, memberships } from '../../src/db/schema/memberships.js';
import { users } from '../../src/db/schema/users.js';
import { addDays, addMonths, getWeekStart } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';

/** Gives Tom a pay rise four months ago, before the first seeded time entry. */
async function seedPayRise(tx, demo) {
  const [{ id, ...contract }] = await tx.db
    .select()
    .from(contracts)
    .where(eq(contracts.membershipId, demo.members.tom.id));
  await tx.db
    .update(contracts)
    .set({ startDate: getWeekStart(addMonths(demo.today, -4)) })
    .where(eq(contracts.id, id));
  await tx.db.insert(contracts).values({ ...contract, hoursPerWeek: 16, hourlyRate: 12.75 });
}

/** Seeds a request to join, a member without an account, a former member and a contract history. */
export async function seedStaff(tx, demo) {
  const getPastInstant = (dayCount) =>
    toInstant(addDays(demo.today, -dayCount), '16:20', demo.organisation.timezone);
  const [{ passwordHash }] = await tx.db.select().from(users).where(eq(users.id, demo.members.tom.userId));
  const applicant = { name: 'Zoë Carter', email: 'zoe@larkfield.example', createdAt: getPastInstant(1) };
  const [{ id: userId }] = await tx.db
    .insert(users)
    .values({ ...applicant, passwordHash })
    .returning();

  const commonValues = {
    orgId: demo.organisation.id,
    roleId: demo.roles.staff.id,
    branchIds: [demo.branches.highStreet.id],
  };
  await tx.db.insert(memberships).values([
    { ...commonValues, ...applicant, userId, status: 'pending', linkedAt: applicant.createdAt },
    {
      ...commonValues,
      name: 'Owen Price',
      status: 'active',
      branchIds: [demo.branches.stationRoad.id],
      phone: '07700 900131',
      roleLabels: ['Driver'],
      createdAt: getPastInstant(3),
    },
    {
      ...commonValues,
      name: 'Ruth Adeyemi',
      status: 'removed',
      roleLabels: ['Counter'],
      createdAt: getPastInstant(500),
      removedAt: getPastInstant(120),
    },
  ]);
  await seedPayRise(tx, demo);
}
