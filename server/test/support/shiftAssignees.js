import { eq } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../src/db/schema/rota.js';

/** Returns the shift's `membershipId` in the working and the published copy; undefined where the copy lacks it. */
export async function listAssigneeIds(server, shiftId) {
  const [workingShift] = await server.db.select().from(shifts).where(eq(shifts.id, shiftId));
  const [publishedShift] = await server.db
    .select()
    .from(publishedShifts)
    .where(eq(publishedShifts.id, shiftId));
  return [workingShift?.membershipId, publishedShift?.membershipId];
}
