import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { decryptDocNumber } from './documents.js';

export function formatOperatorSubmission(context, { sequence, encryptedDocNumber, ...submission }) {
  return {
    ...submission,
    docNumber: decryptDocNumber(context.config.documentEncryptionKey, encryptedDocNumber),
    ageSeconds: differenceInSeconds(context.clock.now(), submission.submittedAt),
  };
}
