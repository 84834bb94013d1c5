import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { createAuthError } from './errors.js';

// A score of 2 is over a million guesses, far more than the sign-in rate limits allow.
const MINIMUM_SCORE = 2;
// The estimate blocks the event loop for a time that grows with the square of the length.
const ESTIMATED_LENGTH = 32;

const estimator = new ZxcvbnFactory({
  dictionary,
  graphs: adjacencyGraphs,
  maxLength: ESTIMATED_LENGTH,
});

/** Throws an error at the request's `field` if `password` is easy to guess for the user of `email`. */
export function assertStrongPassword(password, { email, field }) {
  const { score } = estimator.check(password, ['boab', email, email.split('@')[0]]);
  if (score < MINIMUM_SCORE) throw createAuthError('weak_password', { field });
}
