import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { idempotencyHeadersSchema, runIdempotentWrite } from '../idempotency/idempotencyKeys.js';
import {
  announcementBodySchema,
  announcementIdsBodySchema,
  announcementPageSchema,
  announcementQuerySchema,
  announcementSchema,
  readReceiptSchema,
} from './announcementSchemas.js';
import { createAnnouncement, deleteAnnouncement } from './announcementService.js';
import { listFeedItems } from './feedService.js';
import { listReceipts, markAnnouncementsRead } from './readReceiptService.js';

export function registerAnnouncementRoutes(router, context) {
  router.get(
    '/announcements',
    defineOperation({
      operationId: 'listAnnouncements',
      summary: "List the announcements to everyone and to the caller's branches, newest first",
      query: announcementQuerySchema,
      responses: { 200: announcementPageSchema },
    }),
    async (req, res) => {
      res.json(await listFeedItems(context, req.actor, req.input.query.cursor));
    },
  );

  router.post(
    '/announcements',
    defineOperation({
      operationId: 'createAnnouncement',
      summary: 'Post an announcement to a branch or to everyone',
      permissions: ['rota.edit'],
      headers: idempotencyHeadersSchema,
      body: announcementBodySchema,
      responses: { 201: announcementSchema },
    }),
    async (req, res) => {
      const result = await runIdempotentWrite(context, req, (tx) =>
        createAnnouncement(tx, req.actor, req.input.body),
      );
      res.status(201).json(result);
    },
  );

  router.post(
    '/announcements/read',
    defineOperation({
      operationId: 'markAnnouncementsRead',
      summary: 'Record that the caller has read announcements',
      body: announcementIdsBodySchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await markAnnouncementsRead(context, req.actor, req.input.body.ids);
      res.status(204).end();
    },
  );

  router.get(
    '/announcements/:id/receipts',
    defineOperation({
      operationId: 'listAnnouncementReceipts',
      summary: "List who has and has not read an announcement, at the caller's branches",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: z.array(readReceiptSchema) },
    }),
    async (req, res) => {
      res.json(await listReceipts(context, req.actor, req.input.params.id));
    },
  );

  router.delete(
    '/announcements/:id',
    defineOperation({
      operationId: 'deleteAnnouncement',
      summary: 'Delete an announcement and its read receipts',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteAnnouncement(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
