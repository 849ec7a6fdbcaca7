import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import {
  addFitNote,
  closeEpisode,
  deleteEpisode,
  deleteFitNote,
  restoreEpisodeLeave,
  setEpisodeDates,
  setEpisodeNotes,
} from './episodeService.js';
import { getEpisodeDetail, listMemberEpisodes, listTeamEpisodes } from './episodeViews.js';
import { reportSickness } from './reportService.js';
import {
  closeBodySchema,
  datesBodySchema,
  episodeDetailSchema,
  episodeSchema,
  fitNoteBodySchema,
  fitNoteParamsSchema,
  memberListQuerySchema,
  notesBodySchema,
  reportBodySchema,
  teamListQuerySchema,
} from './sicknessSchemas.js';

export function registerSicknessRoutes(router, context) {
  router.get(
    '/sickness',
    defineOperation({
      operationId: 'listTeamSickness',
      summary: "List the sickness episodes of the caller's branches",
      permissions: ['staff.view'],
      query: teamListQuerySchema,
      responses: { 200: createPageSchema(episodeSchema) },
    }),
    async (req, res) => {
      res.json(await listTeamEpisodes(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/members/:id/sickness',
    defineOperation({
      operationId: 'listMemberSickness',
      summary: "List a member's sickness episodes",
      params: idParamsSchema,
      query: memberListQuerySchema,
      responses: { 200: createPageSchema(episodeSchema) },
    }),
    async (req, res) => {
      res.json(await listMemberEpisodes(context, req.actor, req.input.params.id, req.input.query));
    },
  );

  router.post(
    '/members/:id/sickness',
    defineOperation({
      operationId: 'reportSickness',
      summary: "Report the caller's own sickness, or record a member's",
      params: idParamsSchema,
      body: reportBodySchema,
      responses: { 201: episodeDetailSchema },
    }),
    async (req, res) => {
      res.status(201).json(await reportSickness(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.get(
    '/sickness/:id',
    defineOperation({
      operationId: 'getSicknessEpisode',
      summary: 'Get an episode with its notes and fit notes',
      params: idParamsSchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await getEpisodeDetail(context, req.actor, req.input.params.id));
    },
  );

  router.put(
    '/sickness/:id/dates',
    defineOperation({
      operationId: 'setSicknessDates',
      summary: "Replace an episode's dates",
      params: idParamsSchema,
      body: datesBodySchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await setEpisodeDates(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/sickness/:id/notes',
    defineOperation({
      operationId: 'setSicknessNotes',
      summary: "Replace an episode's notes",
      permissions: ['staff.view'],
      params: idParamsSchema,
      body: notesBodySchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await setEpisodeNotes(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.post(
    '/sickness/:id/close',
    defineOperation({
      operationId: 'closeSicknessEpisode',
      summary: 'Close an episode with the date of return to work',
      permissions: ['staff.view'],
      params: idParamsSchema,
      body: closeBodySchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await closeEpisode(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.post(
    '/sickness/:id/restore-leave',
    defineOperation({
      operationId: 'restoreSicknessLeave',
      summary: 'Give back the annual leave that was charged during an episode',
      permissions: ['staff.view', 'leave.approve'],
      params: idParamsSchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await restoreEpisodeLeave(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/sickness/:id/fit-notes',
    defineOperation({
      operationId: 'addSicknessFitNote',
      summary: 'Attach an uploaded file as a fit note',
      params: idParamsSchema,
      body: fitNoteBodySchema,
      responses: { 201: episodeDetailSchema },
    }),
    async (req, res) => {
      res.status(201).json(await addFitNote(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/sickness/:id/fit-notes/:fileId',
    defineOperation({
      operationId: 'deleteSicknessFitNote',
      summary: 'Delete a fit note',
      permissions: ['staff.view'],
      params: fitNoteParamsSchema,
      responses: { 200: episodeDetailSchema },
    }),
    async (req, res) => {
      res.json(await deleteFitNote(context, req.actor, req.input.params.id, req.input.params.fileId));
    },
  );

  router.delete(
    '/sickness/:id',
    defineOperation({
      operationId: 'deleteSicknessEpisode',
      summary: 'Delete an episode that was recorded by mistake, with its fit notes',
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteEpisode(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
