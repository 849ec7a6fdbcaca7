import { sicknessEpisodes } from '../../src/db/schema/sickness.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';

// Columns: member, weeks from this one, first ISO weekday, calendar days, notes.
const CLOSED_EPISODES = [
  ['priya', -17, 2, 2, 'Heavy cold and a temperature.'],
  ['marcus', -6, 3, 3, 'Stomach bug. Stayed off for 48 hours after the last symptoms.'],
  ['hana', -4, 1, 1, 'Migraine.'],
];

export async function seedSickness(tx, demo) {
  const { id: orgId, timezone } = demo.organisation;
  await tx.db.insert(sicknessEpisodes).values(
    CLOSED_EPISODES.map(([memberKey, weekOffset, firstWeekday, dayCount, notes]) => {
      const startDate = addDays(demo.weekStart, weekOffset * 7 + firstWeekday - 1);
      return {
        orgId,
        membershipId: demo.members[memberKey].id,
        startDate,
        endDate: addDays(startDate, dayCount - 1),
        notes,
        createdAt: toInstant(startDate, '07:30', timezone),
        closedAt: toInstant(addDays(startDate, dayCount), '09:15', timezone),
      };
    }),
  );
}
