import { fileURLToPath } from 'node:url';
import { isMatch } from 'date-fns/isMatch';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { createCommonError } from '../errors.js';

const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const MAXIMUM_BODY_SIZE = '16kb';
const MAXIMUM_BODY_DEPTH = 8;

// The default formats accept `urn:uuid:` prefixes and the year 0000, which PostgreSQL refuses.
const FORMATS = {
  uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
  date: (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isMatch(text, 'yyyy-MM-dd'),
};

const contractValidators = new Map();

/** Returns the middleware that parses a request and checks it against openapi.yaml. */
export function createValidators(config) {
  return [
    express.json({ limit: MAXIMUM_BODY_SIZE }),
    rejectUnstorableInput,
    getContractValidator(config.isResponseValidationEnabled),
    rejectInfiniteNumbers,
  ];
}

// Compiling the contract takes half a second, so the apps of one process share the result.
function getContractValidator(validateResponses) {
  if (!contractValidators.has(validateResponses)) {
    const validator = OpenApiValidator.middleware({
      apiSpec: CONTRACT_PATH,
      $refParser: { mode: 'dereference' },
      formats: FORMATS,
      fileUploader: false,
      validateSecurity: false,
      validateResponses,
    });
    contractValidators.set(validateResponses, validator);
  }
  return contractValidators.get(validateResponses);
}

function rejectUnstorableInput(request, _response, next) {
  for (const input of [request.params, request.query, request.body]) assertStorable(input, []);
  next();
}

// PostgreSQL cannot store NUL characters or lone surrogates.
function assertStorable(value, path) {
  const isBadText = typeof value === 'string' && (value.includes('\0') || !value.isWellFormed());
  if (isBadText || path.length > MAXIMUM_BODY_DEPTH) {
    throw createCommonError('invalid_request', { field: path.join('.') });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
}

// The validator converts `Infinity` and `1e999` to a number, and then skips its range checks.
function rejectInfiniteNumbers(request, _response, next) {
  for (const [field, value] of Object.entries({ ...request.params, ...request.query })) {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw createCommonError('invalid_request', { field });
    }
  }
  next();
}
