import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { signInResultSchema } from '../auth/authSchemas.js';
import { resetCodeSchema, resetPasswordBodySchema } from './passwordResetSchemas.js';
import { resetPassword } from './passwordResetService.js';
import { issueMemberResetCode } from './resetCodeService.js';

export function registerPasswordResetRoutes(router, context) {
  router.post(
    '/members/:id/reset-code',
    defineOperation({
      operationId: 'issueResetCode',
      summary: 'Issue a one-time password reset code for a member, as an Owner',
      permissions: ['org.admin'],
      params: idParamsSchema,
      responses: { 201: resetCodeSchema },
    }),
    async (req, res) => {
      res.status(201).json(await issueMemberResetCode(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/auth/reset-password',
    defineOperation({
      operationId: 'resetPassword',
      summary: "Set a new password with a reset code, revoke all the user's tokens, and sign in",
      access: 'public',
      body: resetPasswordBodySchema,
      responses: { 200: signInResultSchema },
    }),
    async (req, res) => {
      res.json(await resetPassword(context, req.input.body, req.ip));
    },
  );
}
