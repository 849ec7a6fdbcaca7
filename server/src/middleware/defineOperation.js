import { ApiError, createForbiddenError, createValidationError } from '../lib/errors.js';
import { hasPermission } from '../lib/permissions.js';
import { resolveAuthSession } from '../modules/auth/resolveAuthSession.js';

async function authorizeRequest(req, { access, permissions }) {
  const accessToken = req.headers.authorization?.replace(/^Bearer /i, '');
  const { authSession, actor } = await resolveAuthSession(req.app.locals.context, accessToken);
  req.authSession = authSession;
  req.actor = actor;

  if (access === 'member' && !actor) {
    throw new ApiError(403, 'membership_inactive', "You're not an active member of this organisation.");
  }
  if (!permissions.every((permission) => hasPermission(actor, permission))) throw createForbiddenError();
}

function parseInput(schema, input) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;

  const fieldErrors = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  throw createValidationError(fieldErrors);
}

/**
 * Returns the middleware that authenticates, authorizes and validates a request. It sets `req.authSession`,
 * `req.actor` and `req.input`, and carries `definition` for the OpenAPI document.
 *
 * @param {object} definition
 * @param {string} definition.operationId
 * @param {string} definition.summary
 * @param {'public' | 'user' | 'member'} [definition.access] Default `member`: an active membership.
 * @param {string[]} [definition.permissions] All are required. The service checks the branch.
 * @param {import('zod').ZodObject} [definition.params]
 * @param {import('zod').ZodObject} [definition.query]
 * @param {import('zod').ZodObject} [definition.headers]
 * @param {import('zod').ZodType} [definition.body] The JSON body.
 * @param {object} [definition.requestBody] An OpenAPI request body, for other media types.
 * @param {object} definition.responses By status: a JSON schema, null for no body, or an OpenAPI response.
 */
export function defineOperation(definition) {
  const operation = { access: 'member', permissions: [], ...definition };

  async function checkRequest(req, res, next) {
    // Phones keep an HTTP cache on disk, which would outlive sign-out.
    res.setHeader('Cache-Control', 'no-store');
    if (operation.access !== 'public') await authorizeRequest(req, operation);
    req.input = {
      params: parseInput(operation.params, req.params),
      query: parseInput(operation.query, req.query),
      headers: parseInput(operation.headers, req.headers),
      body: parseInput(operation.body, req.body),
    };
    next();
  }

  return Object.assign(checkRequest, { operation });
}
