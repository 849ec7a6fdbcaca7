import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { joinCodes } from '../../db/schema/joinCodes.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches, roles } from '../../db/schema/organisations.js';
import { getJoinCodeStatus } from './joinCodeRules.js';

const creators = alias(memberships, 'creators');
const creatorRoles = alias(roles, 'creator_roles');

/** Selects the codes that match the SQL `condition`, with the rows that decide their status. */
export function selectJoinCodes(context, condition) {
  return context.db
    .select({
      ...getTableColumns(joinCodes),
      role: roles,
      creator: creators,
      creatorRole: creatorRoles,
      branch: branches,
      member: memberships,
    })
    .from(joinCodes)
    .innerJoin(roles, eq(roles.id, joinCodes.roleId))
    .innerJoin(creators, eq(creators.id, joinCodes.creatorId))
    .innerJoin(creatorRoles, eq(creatorRoles.id, creators.roleId))
    .leftJoin(branches, eq(branches.id, joinCodes.branchId))
    .leftJoin(memberships, eq(memberships.id, joinCodes.membershipId))
    .where(condition);
}

/** Returns the code that matches the SQL `condition`, or null unless it can be used now. */
export async function findActiveJoinCode(context, condition) {
  const [joinCode] = await selectJoinCodes(context, condition);
  return joinCode && getJoinCodeStatus(joinCode, context.getCurrentTime()) === 'active' ? joinCode : null;
}
