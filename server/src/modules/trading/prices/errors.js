import { defineErrors } from '../../../errors.js';

export const createPriceError = defineErrors({
  price_stale: {
    status: 409,
    message: 'The {asset} price is out of date. Trading resumes as soon as it refreshes.',
  },
  price_unconfirmed: {
    status: 409,
    message: 'The {asset} price has moved sharply. Trading resumes once the move is confirmed.',
  },
  price_move_too_large: {
    status: 422,
    field: 'aud',
    message:
      'EPT can move {maximumMovePct}% in {windowHours} hours. Enter AUD {minimumAud} to {maximumAud}.',
  },
  price_too_low: { status: 422, field: 'aud', message: 'Enter at least AUD {minimumAud}.' },
  price_too_high: { status: 422, field: 'aud', message: 'Enter at most AUD {maximumAud}.' },
});
