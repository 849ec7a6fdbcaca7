import { eq, inArray } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { branches, organisations, roles } from '../../db/schema/organisations.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createValidationError } from '../../lib/errors.js';
import { insertUserMembership, lockUser, switchSessionMembership } from '../account/userMemberships.js';
import { recountOrganisationLeave } from '../leave/regionChange.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { PRESET_ROLES } from '../roles/presetRoles.js';
import { listSupportedTimezones } from './supportedTimezones.js';

async function requireSupportedTimezone(context, timezone) {
  const timezones = await listSupportedTimezones(context);
  if (!timezones.some(({ name }) => name === timezone)) {
    throw createValidationError({ timezone: 'Choose a time zone from the list.' });
  }
}

/** Shifts and time entries store local dates and times, which another time zone would contradict. */
async function hasTimedRecords({ db }, actor) {
  const selectIds = (table) =>
    db.select({ id: table.id }).from(table).where(inArray(table.branchId, actor.accessibleBranchIds));
  const rows = await unionAll(selectIds(shifts), selectIds(publishedShifts), selectIds(timeEntries)).limit(1);
  return rows.length > 0;
}

/** Creates the organisation with its preset roles and first branch, and returns the new Owner's profile. */
export async function createOrganisation(context, authSession, { branch, ...values }) {
  await requireSupportedTimezone(context, values.timezone);
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, authSession.userId);
    const [{ id: orgId }] = await tx.db
      .insert(organisations)
      .values({ ...values, createdAt: tx.getCurrentTime() })
      .returning();
    const [firstBranch] = await tx.db
      .insert(branches)
      .values({ ...branch, orgId })
      .returning();
    const presetRoles = await tx.db
      .insert(roles)
      .values(PRESET_ROLES.map((role) => ({ ...role, orgId })))
      .returning();

    const membership = await insertUserMembership(tx, user, {
      orgId,
      roleId: presetRoles.find(({ preset }) => preset === 'owner').id,
      branchIds: [firstBranch.id],
      status: 'active',
    });
    return switchSessionMembership(tx, authSession, membership.id);
  });
}

export async function getOrganisation(context, actor) {
  const { name, timezone, holidayRegion, leaveYearStartMonth, currency } = actor.organisation;
  const canChangeTimezone = !(await hasTimedRecords(context, actor));
  return { name, timezone, holidayRegion, leaveYearStartMonth, currency, canChangeTimezone };
}

export async function updateOrganisation(context, actor, values) {
  await requireSupportedTimezone(context, values.timezone);
  return runTransaction(context, async (tx) => {
    // Memberships are locked before the organisation row, as in every other transaction.
    if (values.holidayRegion !== actor.organisation.holidayRegion) {
      await recountOrganisationLeave(tx, { id: actor.orgId, ...values });
    }

    const isOwnOrganisation = eq(organisations.id, actor.orgId);
    // `for update` waits for uncommitted shifts and entries, whose foreign keys hold a share lock on the row.
    const [organisation] = await tx.db.select().from(organisations).where(isOwnOrganisation).for('update');
    const canChangeTimezone = !(await hasTimedRecords(tx, actor));
    if (values.timezone !== organisation.timezone && !canChangeTimezone) {
      const message = "The time zone can't change once there are shifts or clock-ins.";
      throw createConflictError('timezone_fixed', message, { timezone: message });
    }

    await tx.db.update(organisations).set(values).where(isOwnOrganisation);
    broadcastToOrganisation(tx, actor.orgId, ['organisation']);
    return { ...values, canChangeTimezone };
  });
}
