import { defineOperation } from '../../middleware/defineOperation.js';
import { profileSchema } from '../profile/profileSchemas.js';
import {
  accountBodySchema,
  accountDeletionBodySchema,
  activeMembershipBodySchema,
  passwordChangeBodySchema,
} from './accountSchemas.js';
import { leaveOrganisation, switchMembership, updateAccount } from './accountService.js';
import { deleteAccount } from './deletionService.js';
import { changePassword } from './passwordService.js';

export function registerAccountRoutes(router, context) {
  router.put(
    '/account',
    defineOperation({
      operationId: 'updateAccount',
      summary: "Replace the user's name and email, and the active membership's phone",
      access: 'user',
      body: accountBodySchema,
      responses: { 200: profileSchema },
    }),
    async (req, res) => {
      res.json(await updateAccount(context, req.authSession, req.input.body, req.ip));
    },
  );

  router.put(
    '/account/password',
    defineOperation({
      operationId: 'changePassword',
      summary: "Change the password and sign the user's other devices out",
      access: 'user',
      body: passwordChangeBodySchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await changePassword(context, req.authSession, req.input.body, req.ip);
      res.status(204).end();
    },
  );

  router.put(
    '/account/membership',
    defineOperation({
      operationId: 'switchMembership',
      summary: "Switch this device to another of the user's memberships",
      access: 'user',
      body: activeMembershipBodySchema,
      responses: { 200: profileSchema },
    }),
    async (req, res) => {
      res.json(await switchMembership(context, req.authSession, req.input.body.membershipId));
    },
  );

  router.delete(
    '/account/membership',
    defineOperation({
      operationId: 'leaveOrganisation',
      summary: 'Leave the active organisation, or withdraw the request to join it',
      access: 'user',
      responses: { 200: profileSchema },
    }),
    async (req, res) => {
      res.json(await leaveOrganisation(context, req.authSession));
    },
  );

  router.post(
    '/account/delete',
    defineOperation({
      operationId: 'deleteAccount',
      summary: 'Delete the account and end its memberships, keeping payroll history',
      access: 'user',
      body: accountDeletionBodySchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteAccount(context, req.authSession, req.input.body.currentPassword, req.ip);
      res.status(204).end();
    },
  );
}
