import { getSecondsSince } from '../../../utils/dates.js';
import { decryptDocNumber } from './documents.js';

export function formatOperatorSubmission(context, { sequence, ...submission }) {
  return {
    ...revealDocNumber(context, submission),
    ageSeconds: getSecondsSince(submission.submittedAt, context.clock.now()),
  };
}

export function revealDocNumber({ config }, { encryptedDocNumber, ...fields }) {
  return {
    ...fields,
    docNumber: decryptDocNumber(config.documentEncryptionKey, encryptedDocNumber),
  };
}
