import { insertAcceptance } from './repository.js';

/** Records that the user has accepted the current terms and privacy policy. */
export function recordTermsAcceptance(context, userId) {
  return insertAcceptance(context, { userId, version: context.config.legal.termsVersion });
}
