import { unavailablePeriods } from '../../src/db/schema/availability.js';
import { coverRules } from '../../src/db/schema/cover.js';
import { addDays } from '../../src/lib/dates.js';

const ALL_DAY = { startTime: '00:00', endTime: '00:00' };

// The demo rota meets these except on Wednesdays from 17:00 to 20:00.
const HIGH_STREET_RULES = [
  { label: 'Pharmacist', minCount: 1, weekdays: [1, 5, 6], startTime: '09:00', endTime: '17:00' },
  { label: 'Pharmacist', minCount: 1, weekdays: [2], startTime: '10:00', endTime: '18:00' },
  { label: 'Pharmacist', minCount: 1, weekdays: [3, 4], startTime: '12:00', endTime: '20:00' },
  { label: '', minCount: 2, weekdays: [1, 2, 3, 4, 5], startTime: '12:00', endTime: '14:00' },
];

export async function seedCover(tx, { organisation, branches, members, weekStart }) {
  await tx.db.insert(coverRules).values(
    HIGH_STREET_RULES.map((rule) => ({
      ...rule,
      orgId: organisation.id,
      branchId: branches.highStreet.id,
    })),
  );

  const nextWeekend = { startDate: addDays(weekStart, 12), endDate: addDays(weekStart, 13) };
  await tx.db.insert(unavailablePeriods).values([
    { membershipId: members.tom.id, weekdays: [3], ...ALL_DAY, note: 'College' },
    {
      membershipId: members.tom.id,
      weekdays: [1, 4],
      startTime: '18:00',
      endTime: '21:00',
      note: 'Football training',
    },
    { membershipId: members.tom.id, ...nextWeekend, ...ALL_DAY, note: "Sister's wedding" },
    { membershipId: members.leah.id, weekdays: [6, 7], ...ALL_DAY },
    { membershipId: members.priya.id, weekdays: [7], startTime: '09:00', endTime: '13:00' },
  ]);
}
