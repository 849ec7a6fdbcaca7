import { defineOperation } from '../../middleware/defineOperation.js';
import { profileSchema } from './profileSchemas.js';
import { getProfile } from './profileService.js';

export function registerProfileRoutes(router, context) {
  router.get(
    '/me',
    defineOperation({
      operationId: 'getProfile',
      summary: 'Get the signed-in user with their active membership',
      access: 'user',
      responses: { 200: profileSchema },
    }),
    async (req, res) => {
      res.json(await getProfile(context, req.authSession));
    },
  );
}
