import { sql } from 'drizzle-orm';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';

/** Matches the shifts of `membershipId` from the day before `date` to `dayCount` days after it. */
export const isNearbyShift = sql`${publishedShifts.membershipId} = ${sql.placeholder('membershipId')}
  and ${publishedShifts.date} >= ${sql.placeholder('date')}::date - 1
  and ${publishedShifts.date} <= ${sql.placeholder('date')}::date + ${sql.placeholder('dayCount')}::int`;

const selectNearbyShifts = defineStatement('select_nearby_published_shifts', (db) =>
  db.select().from(publishedShifts).where(isNearbyShift).orderBy(publishedShifts.start),
);

/** Lists the member's published shifts around `date`, in time order. */
export function listNearbyShifts(context, membershipId, date, dayCount = 1) {
  return selectNearbyShifts(context, { membershipId, date, dayCount });
}
