import { addDays } from '../../src/lib/dates.js';
import { createPattern, saveWeekAsPattern } from '../../src/modules/patterns/patternService.js';
import { findRotaWeek } from '../../src/modules/rota/rotaWeekLookup.js';

// Members by pattern week and ISO weekday.
const WEEKEND_ROTATION = [
  { 6: ['daniel', 'marcus', 'amara'], 7: ['daniel'] },
  { 6: ['priya', 'leah', 'tom'], 7: ['grace'] },
];

function listWeekendItems({ members }) {
  return WEEKEND_ROTATION.flatMap((memberKeysByWeekday, weekIndex) =>
    Object.entries(memberKeysByWeekday).flatMap(([weekday, memberKeys]) =>
      memberKeys.map((memberKey) => ({
        weekIndex,
        weekday: Number(weekday),
        start: '09:00',
        end: '17:00',
        breakMin: 30,
        label: members[memberKey].roleLabels[0],
        membershipId: members[memberKey].id,
      })),
    ),
  );
}

export async function seedPatterns(tx, demo) {
  const { actor } = demo.members.grace;
  for (const branch of Object.values(demo.branches)) {
    const nextWeek = await findRotaWeek(tx, branch.id, addDays(demo.weekStart, 7));
    await saveWeekAsPattern(tx, actor, nextWeek.id, 'Standard week');
  }
  await createPattern(tx, actor, {
    branchId: demo.branches.highStreet.id,
    name: 'Weekend rotation',
    weekCount: WEEKEND_ROTATION.length,
    anchorWeekStart: demo.weekStart,
    items: listWeekendItems(demo),
  });
}
