import { and, eq } from 'drizzle-orm';
import { publishedShifts } from '../../src/db/schema/rota.js';
import { addDays } from '../../src/lib/dates.js';
import { acceptSwap, requestSwap } from '../../src/modules/swaps/swapService.js';

/** Seeds an offer that waits for Tom, and a swap that waits for a manager at Station Road. */
export async function seedSwaps(tx, demo) {
  const { amara, tom, lukasz, hana } = demo.members;

  async function getNextWeekShiftId(member, weekday) {
    const date = addDays(demo.weekStart, 6 + weekday);
    const [shift] = await tx.db
      .select()
      .from(publishedShifts)
      .where(and(eq(publishedShifts.membershipId, member.id), eq(publishedShifts.date, date)));
    return shift.id;
  }

  await requestSwap(tx, amara.actor, {
    fromShiftId: await getNextWeekShiftId(amara, 2),
    toShiftId: await getNextWeekShiftId(tom, 2),
    toMembershipId: tom.id,
  });
  const giveAwayId = await requestSwap(tx, lukasz.actor, {
    fromShiftId: await getNextWeekShiftId(lukasz, 6),
    toShiftId: null,
    toMembershipId: hana.id,
  });
  await acceptSwap(tx, hana.actor, giveAwayId);
}
