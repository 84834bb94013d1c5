/** An error that the API reports as `{ code, message, params }` with HTTP status `status`. */
export class ApiError extends Error {
  constructor({ status, code, message, params }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.params = params;
  }
}

/** A failure that passes without a change to the request, such as overload. The API responds with 503. */
export class UnavailableError extends Error {
  name = 'UnavailableError';
}

/**
 * Turns a table of `code: { status, message, field? }` into a factory `(code, params) => ApiError`.
 * `{name}` in a message is replaced by `params.name`, and `field` becomes `params.field`.
 */
export function defineErrors(definitions) {
  return (code, params = {}) => {
    const { status, message, field } = definitions[code];
    return new ApiError({
      status,
      code,
      message: message.replace(/\{(\w+)\}/g, (_match, name) => params[name]),
      params: field ? { field, ...params } : params,
    });
  };
}

/**
 * Calls each function of `normalizers` and returns the results under the same keys. If any throws an
 * ApiError, it throws the first, with every one as `{ code, params }` in `params.fieldErrors`.
 */
export function normalizeFields(normalizers) {
  const fields = {};
  const errors = [];
  for (const [key, normalizeField] of Object.entries(normalizers)) {
    try {
      fields[key] = normalizeField();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      errors.push(error);
    }
  }
  if (errors.length === 0) return fields;

  const fieldErrors = errors.flatMap(({ code, params }) => params.fieldErrors ?? { code, params });
  const { status, code, message, params } = errors[0];
  throw new ApiError({ status, code, message, params: { ...params, fieldErrors } });
}

export const createCommonError = defineErrors({
  invalid_request: { status: 400, message: 'The value of {field} is missing or not valid.' },
  too_many_decimals: { status: 400, message: '{currency} allows at most {decimals} decimals.' },
  unauthenticated: { status: 401, message: 'Your session has ended. Sign in again.' },
  operator_required: { status: 403, message: 'This is only available to Boab staff.' },
  operator_frozen: {
    status: 403,
    message: 'The console is closed to you while your account is frozen.',
  },
  console_locked: { status: 403, message: 'The console needs a code from your authenticator app.' },
  not_found: { status: 404, message: "We couldn't find that." },
  method_not_allowed: { status: 405, message: "That action isn't available." },
  quote_expired: { status: 409, message: 'Quote expired' },
  quote_used: { status: 409, message: 'This quote has already been used.' },
  request_too_large: { status: 413, message: 'That request is too large.' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  service_unavailable: { status: 503, message: 'Boab is unavailable right now. Try again soon.' },
});
