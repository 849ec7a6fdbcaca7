import { defineOperation } from '../../middleware/defineOperation.js';
import { profileSchema } from '../profile/profileSchemas.js';
import { getOrganisationOptions } from './organisationOptions.js';
import {
  newOrganisationBodySchema,
  organisationBodySchema,
  organisationOptionsQuerySchema,
  organisationOptionsSchema,
  organisationSchema,
} from './organisationSchemas.js';
import { createOrganisation, getOrganisation, updateOrganisation } from './organisationService.js';

export function registerOrganisationRoutes(router, context) {
  router.get(
    '/organisations/options',
    defineOperation({
      operationId: 'getOrganisationOptions',
      summary: 'List the time zones, holiday regions and currencies that an organisation can use',
      access: 'user',
      query: organisationOptionsQuerySchema,
      responses: { 200: organisationOptionsSchema },
    }),
    async (req, res) => {
      res.json(await getOrganisationOptions(context, req.input.query.deviceTimezone));
    },
  );

  router.post(
    '/organisations',
    defineOperation({
      operationId: 'createOrganisation',
      summary: 'Create an organisation with its first branch, and switch to it as its Owner',
      access: 'user',
      body: newOrganisationBodySchema,
      responses: { 201: profileSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createOrganisation(context, req.authSession, req.input.body));
    },
  );

  router.get(
    '/organisations/current',
    defineOperation({
      operationId: 'getOrganisation',
      summary: "Get the organisation's settings",
      permissions: ['org.admin'],
      responses: { 200: organisationSchema },
    }),
    async (req, res) => {
      res.json(await getOrganisation(context, req.actor));
    },
  );

  router.put(
    '/organisations/current',
    defineOperation({
      operationId: 'updateOrganisation',
      summary: "Replace the organisation's settings",
      permissions: ['org.admin'],
      body: organisationBodySchema,
      responses: { 200: organisationSchema },
    }),
    async (req, res) => {
      res.json(await updateOrganisation(context, req.actor, req.input.body));
    },
  );
}
