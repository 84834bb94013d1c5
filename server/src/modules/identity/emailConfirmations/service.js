import { addHours } from 'date-fns/addHours';
import { enqueueJob } from '../../../jobs/queue.js';
import { DIGITS, generateCode } from '../../../utils/randomCodes.js';
import { deriveKey, hashSecret } from '../../../utils/secrets.js';
import { normalizeIdentifier } from '../../../utils/text.js';
import { sendEmail } from '../../core/emails/service.js';
import { withUserLock } from '../users/service.js';
import { createConfirmationError } from './errors.js';
import {
  deleteConfirmation,
  incrementAttemptCount,
  updateCodeHash,
  upsertConfirmation,
} from './repository.js';

export { selectConfirmation as findEmailConfirmation } from './repository.js';

export const SEND_CONFIRMATION_CODE_JOB = 'send_confirmation_code';

const CODE_LENGTH = 6;
const CODE_TTL_HOURS = 24;
const MAXIMUM_ATTEMPT_COUNT = 5;

/** Invalidates the user's code, and queues a new one to `email`. */
export async function requestEmailConfirmation(transaction, { userId, email }) {
  const expiresAt = addHours(transaction.clock.now(), CODE_TTL_HOURS);
  await upsertConfirmation(transaction, { userId, email, expiresAt });
  await enqueueJob(transaction, SEND_CONFIRMATION_CODE_JOB, { subjectId: userId });
}

export async function sendConfirmationCode(context, { subjectId: userId }) {
  const code = generateCode(CODE_LENGTH, DIGITS);
  const confirmation = await updateCodeHash(context, { userId, codeHash: hashCode(context, code) });
  if (!confirmation) return;
  await sendEmail(context, { userId, type: 'email_confirmation', to: confirmation.email, code });
}

/** Uses up `code`, and calls `action(transaction, user, email)` with the address that received it. */
export async function withConfirmedEmail(context, { userId, code }, action) {
  // Outside the transaction, which a wrong code rolls back.
  const attempt = await incrementAttemptCount(context, {
    userId,
    maximumAttemptCount: MAXIMUM_ATTEMPT_COUNT,
  });
  if (!attempt) throw createConfirmationError('invalid_confirmation_code');

  return withUserLock(context, userId, async (transaction, user) => {
    const codeHash = hashCode(transaction, normalizeIdentifier(code));
    const confirmation = await deleteConfirmation(transaction, { userId, codeHash });
    if (!confirmation) throw createConfirmationError('invalid_confirmation_code');
    return action(transaction, user, confirmation.email);
  });
}

function hashCode({ config }, code) {
  return hashSecret(deriveKey(config.documentEncryptionKey, 'email_confirmation'), code);
}
