import { defineErrors } from '../../../errors.js';

export const createOtcError = defineErrors({
  otc_below_minimum: {
    status: 422,
    message: 'The OTC desk handles trades of AUD {minimumAud} or more.',
  },
  otc_price_out_of_range: {
    status: 422,
    field: 'quotedPrice',
    message: 'The price must be within {maximumDeviationPct}% of the reference price.',
  },
  otc_not_quoted: { status: 409, message: "This request hasn't been priced yet." },
  otc_already_quoted: { status: 409, message: 'This request has already been priced.' },
  otc_request_closed: { status: 409, message: 'This request is no longer open.' },
});
