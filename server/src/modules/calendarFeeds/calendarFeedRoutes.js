import { defineOperation } from '../../middleware/defineOperation.js';
import { calendarFeedSchema, feedParamsSchema } from './calendarFeedSchemas.js';
import {
  getCalendarFeed,
  issueCalendarFeed,
  renderCalendarFeed,
  revokeCalendarFeed,
} from './calendarFeedService.js';

export function registerCalendarFeedRoutes(router, context) {
  router.get(
    '/calendar-feed',
    defineOperation({
      operationId: 'getCalendarFeed',
      summary: "Get the address of the caller's calendar feed",
      responses: { 200: calendarFeedSchema },
    }),
    async (req, res) => {
      res.json(await getCalendarFeed(context, req.actor.membershipId));
    },
  );

  router.post(
    '/calendar-feed',
    defineOperation({
      operationId: 'issueCalendarFeed',
      summary: 'Issue a new feed address, revoking the previous one',
      responses: { 200: calendarFeedSchema },
    }),
    async (req, res) => {
      res.json(await issueCalendarFeed(context, req.actor.membershipId));
    },
  );

  router.delete(
    '/calendar-feed',
    defineOperation({
      operationId: 'revokeCalendarFeed',
      summary: "Revoke the caller's feed address",
      responses: { 204: null },
    }),
    async (req, res) => {
      await revokeCalendarFeed(context, req.actor.membershipId);
      res.status(204).end();
    },
  );

  router.get(
    '/calendars/:token/rota.ics',
    defineOperation({
      operationId: 'downloadCalendar',
      summary: "Get a member's published shifts and approved leave as iCalendar",
      access: 'public',
      params: feedParamsSchema,
      responses: { 200: { content: { 'text/calendar': { schema: { type: 'string' } } } } },
    }),
    async (req, res) => {
      const calendarText = await renderCalendarFeed(context, req.input.params.token);
      res.type('text/calendar').send(calendarText);
    },
  );
}
