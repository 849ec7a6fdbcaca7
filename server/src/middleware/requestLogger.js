import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';

function assignRequestId(_req, res) {
  const requestId = randomUUID();
  res.setHeader('X-Request-Id', requestId);
  return requestId;
}

// Logs the route pattern, because a URL or header can contain a token.
const describeRequest = (req, res, responseTime) => ({
  method: req.method,
  route: req.route?.path,
  status: res.statusCode,
  responseTime,
});

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (req, res, { responseTime }) => describeRequest(req, res, responseTime),
    customErrorObject: (req, res, _error, { responseTime }) => describeRequest(req, res, responseTime),
  });
}
