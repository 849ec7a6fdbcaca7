import { ApiError, createNotFoundError } from '../lib/errors.js';

const DEADLOCK_DETECTED = '40P01';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', 'That is too much to send at once. The limit is 1 MB.');
  }
  // Express and its body parser set `status` on an undecodable URL or body.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(400, 'malformed_request', "We couldn't read that request.");
  }
  if (error.cause?.code === DEADLOCK_DETECTED) {
    return new ApiError(409, 'concurrent_change', 'Someone else was changing this too. Please try again.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function handleUnknownRoute() {
  throw createNotFoundError('page');
}

export function handleError(error, req, res, _next) {
  const { status, code, message, fieldErrors } = toApiError(error);
  // `req.log` has pino-http's error serializer, which would log the bound values of a failed query.
  if (status === 500) req.app.locals.context.logger.error({ err: error, reqId: req.id }, 'Request failed');
  res.status(status).json({ code, message, fieldErrors });
}
