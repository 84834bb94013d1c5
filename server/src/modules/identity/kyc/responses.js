import { getSecondsSince } from '../../../utils/dates.js';
import { decryptDocNumber } from './documents.js';

export function formatOperatorSubmission(context, { sequence, encryptedDocNumber, ...submission }) {
  return {
    ...submission,
    docNumber: decryptDocNumber(context.config.documentEncryptionKey, encryptedDocNumber),
    ageSeconds: getSecondsSince(submission.submittedAt, context.clock.now()),
  };
}
