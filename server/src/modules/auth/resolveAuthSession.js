import { eq, sql } from 'drizzle-orm';
import { authSessions } from '../../db/schema/auth.js';
import { memberships } from '../../db/schema/memberships.js';
import { organisations, roles } from '../../db/schema/organisations.js';
import { defineStatement } from '../../db/statements.js';
import { ApiError } from '../../lib/errors.js';
import { verifyAccessToken } from './accessTokens.js';

/**
 * @typedef {object} Actor The active membership that a request acts as.
 * @property {string} membershipId
 * @property {string} orgId
 * @property {string} name
 * @property {string[]} branchIds The branches where the member works.
 * @property {string[]} accessibleBranchIds `branchIds`, or all the organisation's branches with `org.admin`.
 * @property {string[]} permissions
 * @property {boolean} isOwner
 * @property {object} organisation The organisation row.
 */

const selectAuthSession = defineStatement('select_auth_session', (db) =>
  db
    .select({
      userId: authSessions.userId,
      membershipId: authSessions.membershipId,
      status: memberships.status,
      name: memberships.name,
      branchIds: memberships.branchIds,
      accessibleBranchIds: sql`case when 'org.admin' = any(${roles.permissions})
        then array(select id from branches where branches.org_id = ${memberships.orgId})
        else ${memberships.branchIds} end`,
      permissions: roles.permissions,
      preset: roles.preset,
      organisation: organisations,
    })
    .from(authSessions)
    .leftJoin(memberships, eq(memberships.id, authSessions.membershipId))
    .leftJoin(roles, eq(roles.id, memberships.roleId))
    .leftJoin(organisations, eq(organisations.id, memberships.orgId))
    .where(eq(authSessions.id, sql.placeholder('authSessionId'))),
);

export const createUnauthenticatedError = () => new ApiError(401, 'unauthenticated', 'Please sign in again.');

/** @returns {Actor} */
function buildActor({
  membershipId,
  name,
  branchIds,
  accessibleBranchIds,
  permissions,
  preset,
  organisation,
}) {
  const isOwner = preset === 'owner';
  return {
    membershipId,
    orgId: organisation.id,
    name,
    branchIds,
    accessibleBranchIds,
    permissions,
    isOwner,
    organisation,
  };
}

/** Resolves an access token in one query. `actor` is null unless the session's membership is active. */
export async function resolveAuthSession(context, accessToken) {
  const authSessionId = await verifyAccessToken(context, accessToken);
  if (!authSessionId) throw createUnauthenticatedError();
  const [row] = await selectAuthSession(context, { authSessionId });
  if (!row) throw createUnauthenticatedError();

  return {
    authSession: { id: authSessionId, userId: row.userId, membershipId: row.membershipId },
    actor: row.status === 'active' ? buildActor(row) : null,
  };
}
