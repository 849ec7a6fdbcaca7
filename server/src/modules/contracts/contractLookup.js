import { sql } from 'drizzle-orm';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { contracts } from '../../db/schema/memberships.js';

export const buildContractQuery = (db) =>
  db
    .select()
    .from(contracts)
    .where(sql`${contracts.membershipId} = any(${sql.placeholder('membershipIds')})`)
    .orderBy(contracts.startDate);

const selectContracts = defineBulkStatement('select_contracts', buildContractQuery);

/** Maps each of `membershipIds` to its contract versions, oldest first. */
export async function loadContractVersions(context, membershipIds) {
  const versionsByMember = new Map(membershipIds.map((membershipId) => [membershipId, []]));
  for (const contract of await selectContracts(context, { membershipIds })) {
    versionsByMember.get(contract.membershipId).push(contract);
  }
  return versionsByMember;
}
