import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { registerAdmissionRoutes } from './admissionRoutes.js';
import { listMembers } from './directoryService.js';
import { MANAGE_STAFF_PERMISSIONS } from './memberAccess.js';
import {
  memberAccessBodySchema,
  memberDetailsBodySchema,
  memberProfileSchema,
  memberSummarySchema,
  nameListBodySchema,
  nameListPreviewSchema,
} from './memberSchemas.js';
import { getMemberProfile, updateMemberAccess, updateMemberDetails } from './memberService.js';
import { addMembers, previewNameList } from './nameListService.js';

export function registerMemberRoutes(router, context) {
  router.get(
    '/members',
    defineOperation({
      operationId: 'listMembers',
      summary: "List the members of the caller's branches",
      responses: { 200: z.array(memberSummarySchema) },
    }),
    async (req, res) => {
      res.json(await listMembers(context, req.actor));
    },
  );

  router.post(
    '/members/preview',
    defineOperation({
      operationId: 'previewMemberNames',
      summary: 'Parse a list of names, without adding anyone',
      permissions: MANAGE_STAFF_PERMISSIONS,
      body: nameListBodySchema,
      responses: { 200: nameListPreviewSchema },
    }),
    async (req, res) => {
      res.json(await previewNameList(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/members',
    defineOperation({
      operationId: 'addMembers',
      summary: 'Add staff without accounts from a list of names',
      permissions: MANAGE_STAFF_PERMISSIONS,
      body: nameListBodySchema,
      responses: { 201: z.array(memberSummarySchema) },
    }),
    async (req, res) => {
      res.status(201).json(await addMembers(context, req.actor, req.input.body));
    },
  );

  router.get(
    '/members/:id',
    defineOperation({
      operationId: 'getMember',
      summary: "Get a member's profile",
      params: idParamsSchema,
      responses: { 200: memberProfileSchema },
    }),
    async (req, res) => {
      res.json(await getMemberProfile(context, req.actor, req.input.params.id));
    },
  );

  router.put(
    '/members/:id',
    defineOperation({
      operationId: 'updateMemberDetails',
      summary: "Replace a member's name, personal details and role labels",
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      body: memberDetailsBodySchema,
      responses: { 200: memberProfileSchema },
    }),
    async (req, res) => {
      res.json(await updateMemberDetails(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/members/:id/access',
    defineOperation({
      operationId: 'updateMemberAccess',
      summary: "Replace a member's role and branches",
      permissions: ['org.admin'],
      params: idParamsSchema,
      body: memberAccessBodySchema,
      responses: { 200: memberProfileSchema },
    }),
    async (req, res) => {
      res.json(await updateMemberAccess(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  registerAdmissionRoutes(router, context);
}
