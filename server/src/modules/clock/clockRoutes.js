import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { describeEntry } from '../timeEntries/timeEntryResponses.js';
import { timeEntrySummarySchema } from '../timeEntries/timeEntrySchemas.js';
import { listAttendance } from './attendanceService.js';
import {
  attendanceSchema,
  clockEventBodySchema,
  clockInBodySchema,
  clockOutBodySchema,
  clockStateSchema,
} from './clockSchemas.js';
import { recordClockEvent } from './clockService.js';
import { getClockState } from './clockState.js';

export function registerClockRoutes(router, context) {
  const createEventHandler = (type) => async (req, res) => {
    const entry = await recordClockEvent(context, req.actor, { type, ...req.input.body });
    res.json(describeEntry(req.actor, entry));
  };

  router.post(
    '/time/clock-in',
    defineOperation({
      operationId: 'clockIn',
      summary: 'Open an entry, matched to the published shift',
      body: clockInBodySchema,
      responses: { 200: timeEntrySummarySchema },
    }),
    createEventHandler('clockIn'),
  );

  router.post(
    '/time/break-start',
    defineOperation({
      operationId: 'startBreak',
      summary: 'Start a break in the open entry',
      body: clockEventBodySchema,
      responses: { 200: timeEntrySummarySchema },
    }),
    createEventHandler('breakStart'),
  );

  router.post(
    '/time/break-end',
    defineOperation({
      operationId: 'endBreak',
      summary: 'End the running break',
      body: clockEventBodySchema,
      responses: { 200: timeEntrySummarySchema },
    }),
    createEventHandler('breakEnd'),
  );

  router.post(
    '/time/clock-out',
    defineOperation({
      operationId: 'clockOut',
      summary: 'Close the open entry, ending any running break',
      body: clockOutBodySchema,
      responses: { 200: timeEntrySummarySchema },
    }),
    createEventHandler('clockOut'),
  );

  router.get(
    '/time/clock',
    defineOperation({
      operationId: 'getClockState',
      summary: "Get the caller's recent entries and coming shifts",
      responses: { 200: clockStateSchema },
    }),
    async (req, res) => {
      res.json(await getClockState(context, req.actor));
    },
  );

  router.get(
    '/time/today',
    defineOperation({
      operationId: 'listAttendance',
      summary: 'List who is on shift, on a break, late or due; needs `time.approve` or `staff.view`',
      query: z.object({ branchId: idSchema.optional() }),
      responses: { 200: z.array(attendanceSchema) },
    }),
    async (req, res) => {
      res.json(await listAttendance(context, req.actor, req.input.query.branchId));
    },
  );
}
