import { sql } from 'drizzle-orm';
import { memberships } from './schema/memberships.js';
import { defineStatement } from './statements.js';

const selectMembershipsForUpdate = defineStatement('select_memberships_for_update', (db) =>
  db
    .select({
      id: memberships.id,
      name: memberships.name,
      status: memberships.status,
      branchIds: memberships.branchIds,
    })
    .from(memberships)
    .where(sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`)
    .orderBy(memberships.id)
    .for('no key update'),
);

/**
 * Serialises changes to the shifts, time entries and absences of the given members, and returns their rows.
 * Locking in id order avoids a deadlock between concurrent transactions. Null ids are ignored.
 */
export function lockMemberships(tx, membershipIds) {
  return selectMembershipsForUpdate(tx, { membershipIds });
}
