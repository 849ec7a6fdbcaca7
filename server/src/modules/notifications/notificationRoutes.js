import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { registerDevice } from './deviceService.js';
import {
  countUnreadNotifications,
  listInboxPage,
  markInboxRead,
  markNotificationRead,
} from './inboxService.js';
import {
  deviceBodySchema,
  notificationSchema,
  preferencesBodySchema,
  preferencesSchema,
  shiftReminderSchema,
} from './notificationSchemas.js';
import { getPreferences, savePreferences } from './preferenceService.js';
import { listShiftReminders } from './shiftReminders.js';

export function registerNotificationRoutes(router, context) {
  router.get(
    '/notifications',
    defineOperation({
      operationId: 'listNotifications',
      summary: "List the caller's inbox, newest first",
      query: z.object({ cursor: cursorSchema }),
      responses: { 200: createPageSchema(notificationSchema) },
    }),
    async (req, res) => {
      res.json(await listInboxPage(context, req.actor, req.input.query.cursor));
    },
  );

  router.get(
    '/notifications/unread-count',
    defineOperation({
      operationId: 'countUnreadNotifications',
      summary: "Count the caller's unread notifications",
      responses: { 200: z.object({ unreadCount: z.int() }) },
    }),
    async (req, res) => {
      res.json({ unreadCount: await countUnreadNotifications(context, req.actor) });
    },
  );

  router.post(
    '/notifications/read-all',
    defineOperation({
      operationId: 'markAllNotificationsRead',
      summary: "Mark the caller's inbox as read",
      responses: { 204: null },
    }),
    async (req, res) => {
      await markInboxRead(context, req.actor);
      res.status(204).end();
    },
  );

  router.post(
    '/notifications/:id/read',
    defineOperation({
      operationId: 'markNotificationRead',
      summary: 'Mark a notification as read, and return it',
      params: idParamsSchema,
      responses: { 200: notificationSchema },
    }),
    async (req, res) => {
      res.json(await markNotificationRead(context, req.actor, req.input.params.id));
    },
  );

  router.get(
    '/notification-preferences',
    defineOperation({
      operationId: 'getNotificationPreferences',
      summary: "Get the caller's notification preferences",
      responses: { 200: preferencesSchema },
    }),
    async (req, res) => {
      res.json(await getPreferences(context, req.actor.membershipId));
    },
  );

  router.put(
    '/notification-preferences',
    defineOperation({
      operationId: 'saveNotificationPreferences',
      summary: "Replace the caller's notification preferences",
      body: preferencesBodySchema,
      responses: { 200: preferencesSchema },
    }),
    async (req, res) => {
      res.json(await savePreferences(context, req.actor.membershipId, req.input.body));
    },
  );

  router.get(
    '/shift-reminders',
    defineOperation({
      operationId: 'listShiftReminders',
      summary: "List the reminders to schedule for the caller's published shifts",
      responses: { 200: z.array(shiftReminderSchema) },
    }),
    async (req, res) => {
      res.json(await listShiftReminders(context, req.actor));
    },
  );

  router.put(
    '/device',
    defineOperation({
      operationId: 'registerDevice',
      summary: 'Set the push token of this auth session',
      access: 'user',
      body: deviceBodySchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await registerDevice(context, req.authSession, req.input.body);
      res.status(204).end();
    },
  );
}
