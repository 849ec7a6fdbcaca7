import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { describeTimes } from './timeEntryResponses.js';
import {
  approveEntriesBodySchema,
  correctEntryBodySchema,
  createEntryBodySchema,
  entryDefaultsQuerySchema,
  entryDefaultsSchema,
  entryTimesSchema,
  reasonBodySchema,
  timeEntrySchema,
  typedTimesSchema,
} from './timeEntrySchemas.js';
import { approveEntries, correctEntry, createEntry, voidEntry } from './timeEntryService.js';
import { getEntryDefaults, getEntryDetail } from './timeEntryViews.js';
import { resolveTypedTimes } from './typedTimes.js';

export function registerTimeEntryRoutes(router, context) {
  router.get(
    '/time-entries/defaults',
    defineOperation({
      operationId: 'getTimeEntryDefaults',
      summary: 'Get the member, branches and planned times for a new entry',
      query: entryDefaultsQuerySchema,
      responses: { 200: entryDefaultsSchema },
    }),
    async (req, res) => {
      res.json(await getEntryDefaults(context, req.actor, req.input.query));
    },
  );

  router.post(
    '/time-entries/preview',
    defineOperation({
      operationId: 'previewTimeEntry',
      summary: 'Calculate the worked minutes of typed times',
      body: typedTimesSchema,
      responses: { 200: entryTimesSchema },
    }),
    (req, res) => {
      const { timezone } = req.actor.organisation;
      res.json(describeTimes(resolveTypedTimes(req.input.body, timezone), timezone));
    },
  );

  router.post(
    '/time-entries/approve',
    defineOperation({
      operationId: 'approveTimeEntries',
      summary: 'Approve closed entries, which also marks their flags as reviewed',
      permissions: ['time.approve'],
      body: approveEntriesBodySchema,
      responses: { 200: z.object({ approvedCount: z.int() }) },
    }),
    async (req, res) => {
      res.json(await approveEntries(context, req.actor, req.input.body.ids));
    },
  );

  router.post(
    '/time-entries',
    defineOperation({
      operationId: 'createTimeEntry',
      summary: "Add an approved entry to a member's timesheet",
      permissions: ['time.approve'],
      body: createEntryBodySchema,
      responses: { 201: timeEntrySchema },
    }),
    async (req, res) => {
      const { id } = await createEntry(context, req.actor, req.input.body);
      res.status(201).json(await getEntryDetail(context, req.actor, id));
    },
  );

  router.get(
    '/time-entries/:id',
    defineOperation({
      operationId: 'getTimeEntry',
      summary: 'Get an entry with its history',
      params: idParamsSchema,
      responses: { 200: timeEntrySchema },
    }),
    async (req, res) => {
      res.json(await getEntryDetail(context, req.actor, req.input.params.id));
    },
  );

  router.put(
    '/time-entries/:id',
    defineOperation({
      operationId: 'correctTimeEntry',
      summary: "Replace an entry's times and approve it, keeping the earlier times",
      permissions: ['time.approve'],
      params: idParamsSchema,
      body: correctEntryBodySchema,
      responses: { 200: timeEntrySchema },
    }),
    async (req, res) => {
      await correctEntry(context, req.actor, req.input.params.id, req.input.body);
      res.json(await getEntryDetail(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/time-entries/:id/void',
    defineOperation({
      operationId: 'voidTimeEntry',
      summary: 'Stop an entry from counting, keeping its history',
      permissions: ['time.approve'],
      params: idParamsSchema,
      body: reasonBodySchema,
      responses: { 200: timeEntrySchema },
    }),
    async (req, res) => {
      await voidEntry(context, req.actor, req.input.params.id, req.input.body.reason);
      res.json(await getEntryDetail(context, req.actor, req.input.params.id));
    },
  );
}
