import { and, eq, getTableColumns, gte } from 'drizzle-orm';
import { calendarFeeds } from '../../db/schema/calendarFeeds.js';
import { leaveRequests } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches, organisations } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { addDays } from '../../lib/dates.js';
import { createNotFoundError } from '../../lib/errors.js';
import { generateToken } from '../../lib/secretTokens.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { formatCalendar } from './formatCalendar.js';

const HISTORY_DAYS = 90;

const describeFeed = (feed) => ({ path: feed ? `/calendars/${feed.token}/rota.ics` : null });

export async function getCalendarFeed(context, membershipId) {
  const [feed] = await context.db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.membershipId, membershipId));
  return describeFeed(feed);
}

/** Issues a new address, which revokes the previous one. */
export async function issueCalendarFeed(context, membershipId) {
  const feed = { membershipId, token: generateToken() };
  await context.db
    .insert(calendarFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: calendarFeeds.membershipId, set: feed });
  return describeFeed(feed);
}

export async function revokeCalendarFeed(context, membershipId) {
  await context.db.delete(calendarFeeds).where(eq(calendarFeeds.membershipId, membershipId));
}

async function getFeedOwner(context, token) {
  const [owner] = await context.db
    .select({ membershipId: memberships.id, organisation: organisations })
    .from(calendarFeeds)
    .innerJoin(memberships, eq(memberships.id, calendarFeeds.membershipId))
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .where(and(eq(calendarFeeds.token, token), eq(memberships.status, 'active')));
  if (!owner) throw createNotFoundError('calendar');
  return owner;
}

function listPublishedShifts(context, membershipId, fromDate) {
  return context.db
    .select({ ...getTableColumns(publishedShifts), branchName: branches.name })
    .from(publishedShifts)
    .innerJoin(branches, eq(branches.id, publishedShifts.branchId))
    .where(and(eq(publishedShifts.membershipId, membershipId), gte(publishedShifts.date, fromDate)))
    .orderBy(publishedShifts.start);
}

function listApprovedLeave(context, membershipId, fromDate) {
  return context.db
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.membershipId, membershipId),
        eq(leaveRequests.status, 'approved'),
        gte(leaveRequests.endDate, fromDate),
      ),
    )
    .orderBy(leaveRequests.startDate);
}

/** Returns the iCalendar text of the feed that `token` identifies. */
export async function renderCalendarFeed(context, token) {
  const { membershipId, organisation } = await getFeedOwner(context, token);
  const currentTime = context.getCurrentTime();
  const fromDate = addDays(toLocalDate(currentTime, organisation.timezone), -HISTORY_DAYS);
  const [shifts, leave] = await Promise.all([
    listPublishedShifts(context, membershipId, fromDate),
    listApprovedLeave(context, membershipId, fromDate),
  ]);
  return formatCalendar({ organisation, shifts, leave, currentTime });
}
