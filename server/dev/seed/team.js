import { contracts, memberships } from '../../src/db/schema/memberships.js';
import { branches, organisations, roles } from '../../src/db/schema/organisations.js';
import { users } from '../../src/db/schema/users.js';
import { addMonths, getWeekStart } from '../../src/lib/dates.js';
import { toInstant, toLocalDate } from '../../src/lib/timeZones.js';
import { createAuthSession } from '../../src/modules/auth/authSessionService.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';
import { PRESET_ROLES } from '../../src/modules/roles/presetRoles.js';
import { TEST_LOGINS } from '../testLogins.js';

const TIMEZONE = 'Europe/London';

const BRANCHES = {
  highStreet: {
    name: 'High Street',
    lat: 53.9591,
    lng: -1.0815,
    minCover: { 1: 4, 2: 4, 3: 4, 4: 4, 5: 4, 6: 3, 7: 1 },
  },
  stationRoad: {
    name: 'Station Road',
    lat: 53.9579,
    lng: -1.0932,
    requireLocation: true,
    swapNeedsApproval: true,
    minCover: { 1: 2, 2: 2, 3: 2, 4: 2, 5: 2, 6: 2 },
  },
};

// Columns: name, role preset, branches, role label, hours a week, leave days, hourly rate, working weekdays.
const PEOPLE = {
  grace: ['Grace Whitfield', 'owner', ['highStreet', 'stationRoad'], 'Pharmacist', 22.5, 16.8, 28, [1, 2, 3]],
  daniel: ['Daniel Reed', 'manager', ['highStreet'], 'Pharmacist', 30, 22.4, 27.5, [3, 5, 6, 7]],
  priya: ['Priya Nair', 'staff', ['highStreet', 'stationRoad'], 'Pharmacist', 37.5, 25, 26, [1, 2, 3, 4, 5]],
  tom: ['Tom Hale', 'staff', ['highStreet'], 'Dispenser', 20, 22.4, 13, [1, 2, 4, 5]],
  amara: ['Amara Osei', 'staff', ['highStreet'], 'Dispenser', 32, 25, 13.4, [1, 2, 3, 4, 5]],
  leah: ['Leah Brooks', 'staff', ['highStreet'], 'Counter', 24, 25, 12.75, [1, 2, 3, 4, 5]],
  marcus: ['Marcus Bell', 'staff', ['highStreet'], 'Counter', 30, 22.4, 12.85, [3, 4, 5, 6]],
  sam: ['Sam Okoro', 'manager', ['stationRoad'], 'Pharmacist', 37.5, 22.4, 27, [1, 2, 4, 6]],
  hana: ['Hana Cho', 'staff', ['stationRoad'], 'Dispenser', 37.5, 25, 13.6, [1, 2, 3, 4, 5]],
  lukasz: ['Łukasz Wójcik', 'staff', ['stationRoad'], 'Counter', 8, 5.6, 12.75, [6]],
};

async function insertRow(tx, table, values) {
  const [row] = await tx.db.insert(table).values(values).returning();
  return row;
}

/**
 * Seeds the organisation and its people, and returns what the other seeds build on.
 * Each of `members` is a membership row with an `authSession`, and an `actor` for service calls.
 */
export async function seedTeam(tx) {
  const today = toLocalDate(tx.getCurrentTime(), TIMEZONE);
  const startDate = getWeekStart(addMonths(today, -20));
  const createdAt = toInstant(startDate, '09:00', TIMEZONE);
  const passwordHash = await hashPassword(TEST_LOGINS.password);

  const organisation = await insertRow(tx, organisations, {
    name: 'Larkfield Pharmacy',
    timezone: TIMEZONE,
    holidayRegion: 'england-and-wales',
    leaveYearStartMonth: 4,
    createdAt,
  });
  const orgId = organisation.id;
  const demo = { organisation, today, weekStart: getWeekStart(today), roles: {}, branches: {}, members: {} };

  for (const role of PRESET_ROLES) demo.roles[role.preset] = await insertRow(tx, roles, { ...role, orgId });
  for (const [key, branch] of Object.entries(BRANCHES)) {
    demo.branches[key] = await insertRow(tx, branches, { ...branch, orgId });
  }

  for (const [index, [key, person]] of Object.entries(PEOPLE).entries()) {
    const [name, preset, branchKeys, roleLabel, hoursPerWeek, annualLeaveDays, hourlyRate, workingWeekdays] =
      person;
    const email = `${key}@larkfield.example`;
    const user = await insertRow(tx, users, { name, email, passwordHash, createdAt });
    const membership = await insertRow(tx, memberships, {
      orgId,
      name,
      email,
      createdAt,
      userId: user.id,
      roleId: demo.roles[preset].id,
      branchIds: branchKeys.map((branchKey) => demo.branches[branchKey].id),
      status: 'active',
      phone: `07700 900${100 + index}`,
      payrollNumber: `LP${101 + index}`,
      roleLabels: [...new Set([roleLabel, 'Counter'])],
      linkedAt: createdAt,
    });
    await insertRow(tx, contracts, {
      membershipId: membership.id,
      startDate,
      hoursPerWeek,
      annualLeaveDays,
      hourlyRate,
      workingWeekdays,
    });
    const { tokens } = await createAuthSession(tx, user.id);
    demo.members[key] = { ...membership, ...(await resolveAuthSession(tx, tokens.accessToken)) };
  }
  return demo;
}
