import { calendarFeeds } from '../../src/db/schema/calendarFeeds.js';
import { generateToken } from '../../src/lib/secretTokens.js';
import { insertRow } from '../factories/rows.js';
import { OWN_DATA_STATUSES } from '../support/expectedStatuses.js';

async function createOwnerFeedToken(team) {
  const feed = await insertRow(team.server, calendarFeeds, {
    membershipId: team.owner.id,
    token: generateToken(),
  });
  return feed.token;
}

const buildRequest = async (team) => ({ privateValues: [await createOwnerFeedToken(team)] });

export default {
  getCalendarFeed: { ...OWN_DATA_STATUSES, buildRequest },
  issueCalendarFeed: { ...OWN_DATA_STATUSES, buildRequest },
  revokeCalendarFeed: { otherOrganisation: 204, otherBranch: 204, withoutPermission: 204, buildRequest },
  downloadCalendar: {
    buildRequest: async (team) => ({ params: { token: await createOwnerFeedToken(team) } }),
  },
};
