import OpenApiValidator from 'express-openapi-validator';
import { ApiError, createCommonError, UnavailableError } from '../errors.js';

const { BadRequest, MethodNotAllowed, NotFound, UnsupportedMediaType } = OpenApiValidator.error;

export function handleUnknownRoute() {
  throw createCommonError('not_found');
}

export function handleError(error, _request, response, next) {
  if (response.headersSent) return next(error);

  const { status, code, message, params } = toApiError(error);
  // The request logger reports `response.err`.
  if (status >= 500) response.err = error;
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  if (params.retryAfterSeconds) response.setHeader('Retry-After', params.retryAfterSeconds);
  response.status(status).json({ code, message, params });
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof UnavailableError) return createCommonError('service_unavailable');
  if (error instanceof BadRequest) return toInvalidRequestError(error.errors[0]);
  if (error instanceof NotFound) return createCommonError('not_found');
  if (error instanceof MethodNotAllowed) return createCommonError('method_not_allowed');
  if (error instanceof URIError) return createCommonError('invalid_request', { field: 'path' });
  // The body parser sets `expose` on errors that the client caused.
  if (error.expose || error instanceof UnsupportedMediaType) return toBodyError(error);
  return createCommonError('internal_error');
}

/** Turns a validator path such as `/body/address/postcode` into the field `address.postcode`. */
function toInvalidRequestError({ path, message }) {
  const [location, ...keys] = path.split('/').slice(1);
  const field = keys.join('.') || location;
  return createCommonError('invalid_request', { field, reason: message });
}

function toBodyError({ status }) {
  if (status === 413) return createCommonError('request_too_large');
  return createCommonError('invalid_request', { field: 'body', reason: 'must be a JSON object' });
}
