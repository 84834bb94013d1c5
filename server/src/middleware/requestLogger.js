import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';

const LEVELS_BY_STATUS = { 500: 'error', 503: 'warn' };
const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

/** Logs one line per request. It has the route's pattern, never its URL, headers or body. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serialises `req` even though the quiet loggers never write it.
    serializers: { err: serializeError, req: () => undefined },
    customAttributeKeys: { reqId: 'requestId' },
    customLogLevel: (_request, response) => LEVELS_BY_STATUS[response.statusCode] ?? 'info',
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, timing) => ({
      ...describeRequest(request, response, timing),
      err: error,
    }),
  });
}

function assignRequestId(request, response) {
  const proxyRequestId = request.headers['x-request-id'] ?? '';
  const requestId = REQUEST_ID_PATTERN.test(proxyRequestId) ? proxyRequestId : randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

function describeRequest(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    statusCode: response.statusCode,
    userId: request.user?.id,
    durationMs: responseTime,
  };
}
