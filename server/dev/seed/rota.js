import { publishedShifts, rotaWeeks, shifts } from '../../src/db/schema/rota.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { resolveShiftInstants } from '../../src/modules/shifts/shiftTimes.js';

const PAST_WEEK_COUNT = 9;

const EARLY = { startTime: '09:00', endTime: '17:00', breakMin: 30 };
const MIDDLE = { startTime: '10:00', endTime: '18:00', breakMin: 30 };
const LATE = { startTime: '12:00', endTime: '20:00', breakMin: 30 };
const MORNING = { startTime: '09:00', endTime: '13:00', breakMin: 0 };

// Shifts by branch, member and ISO weekday.
const WEEK_TEMPLATES = {
  highStreet: {
    priya: { 1: EARLY, 2: MIDDLE, 4: LATE },
    daniel: { 3: EARLY, 5: EARLY, 6: EARLY, 7: EARLY },
    tom: { 1: EARLY, 2: EARLY, 4: EARLY, 5: LATE },
    amara: { 1: LATE, 2: LATE, 4: LATE, 5: EARLY },
    leah: { 1: EARLY, 2: EARLY, 3: EARLY },
    marcus: { 3: LATE, 4: EARLY, 5: EARLY, 6: EARLY },
  },
  stationRoad: {
    grace: { 3: EARLY },
    priya: { 5: EARLY },
    sam: { 1: EARLY, 2: EARLY, 4: EARLY, 6: EARLY },
    hana: { 1: EARLY, 2: EARLY, 3: EARLY, 4: EARLY, 5: EARLY },
    lukasz: { 6: EARLY },
  },
};

/** Returns the values that differ from the template in the current week, by `<member>:<weekday>`. */
function buildCurrentWeekOverrides({ weekStart }) {
  return {
    'tom:5': { isDraft: true },
    'marcus:4': { isDraft: true },
    'marcus:5': { isDraft: true },
    'priya:4': {
      note: 'Flu clinic from 14:00 in the consultation room.',
      previousTimes: { date: addDays(weekStart, 3), startTime: EARLY.startTime, endTime: EARLY.endTime },
    },
  };
}

function listTemplateItems(demo, branchKey, weekOffset) {
  const overrides = weekOffset === 0 ? buildCurrentWeekOverrides(demo) : {};
  const items = Object.entries(WEEK_TEMPLATES[branchKey]).flatMap(([memberKey, timesByWeekday]) =>
    Object.entries(timesByWeekday).map(([weekday, times]) => ({
      ...times,
      weekday: Number(weekday),
      membershipId: demo.members[memberKey].id,
      label: demo.members[memberKey].roleLabels[0],
      ...overrides[`${memberKey}:${weekday}`],
    })),
  );
  if (branchKey === 'highStreet' && weekOffset >= 0)
    items.push({ ...MORNING, weekday: 6, membershipId: null, label: 'Counter' });
  return items;
}

async function seedRotaWeek(tx, demo, branchKey, weekOffset) {
  const { id: orgId, timezone } = demo.organisation;
  const branchId = demo.branches[branchKey].id;
  const weekStart = addDays(demo.weekStart, weekOffset * 7);
  const publishedAt = toInstant(addDays(weekStart, -10), '16:00', timezone);
  const [rotaWeek] = await tx.db
    .insert(rotaWeeks)
    .values({ orgId, branchId, weekStart, status: 'published', publishedAt })
    .returning();

  const rows = listTemplateItems(demo, branchKey, weekOffset).map((item) => {
    const shift = {
      ...item,
      id: crypto.randomUUID(),
      orgId,
      branchId,
      rotaWeekId: rotaWeek.id,
      date: addDays(weekStart, item.weekday - 1),
    };
    return { ...shift, ...resolveShiftInstants(shift, timezone) };
  });
  await tx.db.insert(shifts).values(rows);
  await tx.db.insert(publishedShifts).values(rows.filter((row) => !row.isDraft));
}

/** Seeds published weeks from `PAST_WEEK_COUNT` weeks ago to next week. */
export async function seedRota(tx, demo) {
  for (const branchKey of Object.keys(WEEK_TEMPLATES)) {
    for (let weekOffset = -PAST_WEEK_COUNT; weekOffset <= 1; weekOffset += 1) {
      await seedRotaWeek(tx, demo, branchKey, weekOffset);
    }
  }
}
