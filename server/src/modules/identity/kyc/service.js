import { getSydneyDate } from '../../../utils/dates.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { screenCustomer } from '../sanctions/service.js';
import { setKycState, withUserLock } from '../users/service.js';
import { protectDocument } from './documents.js';
import { createKycError } from './errors.js';
import { normalizeIdentity } from './identity.js';
import { insertSubmission, selectLatestSubmission } from './repository.js';

export {
  insertAddressChange as recordAddressChange,
  selectAddressHistory as listAddressHistory,
} from './addressRepository.js';
export {
  selectIdentity as findIdentity,
  selectLatestSubmission as findLatestSubmission,
} from './repository.js';

const SUBMITTABLE_STATUSES = ['none', 'rejected'];

export async function getKyc(context, { id: userId, kycStatus, kycRejectReason }) {
  return { kycStatus, kycRejectReason, submission: await selectLatestSubmission(context, userId) };
}

export function submitKyc(context, { userId, fields }) {
  const identity = normalizeIdentity(fields, getSydneyDate(context.clock.now()));
  const document = protectDocument(context.config.documentEncryptionKey, identity);

  return withUserLock(context, userId, async (transaction, { kycStatus }) => {
    if (!SUBMITTABLE_STATUSES.includes(kycStatus)) {
      throw createKycError('kyc_already_submitted', { kycStatus });
    }
    const submission = await insertSubmission(transaction, { userId, ...identity, ...document });
    await openVerificationCase(transaction, submission);
    await setKycState(transaction, submission);
    await screenCustomer(transaction, { id: userId, legalName: submission.legalName });
    return { kycStatus: submission.status, kycRejectReason: null, submission };
  });
}

export function openVerificationCase(context, { id, userId }) {
  return openCase(context, { type: 'verification', subjectId: id, customerId: userId });
}

/** Takes the pending submission of a user who closes their account out of the queue. */
export async function withdrawVerification(context, user) {
  if (user.kycStatus !== 'pending') return;
  const { id } = await selectLatestSubmission(context, user.id);
  await closeCases(context, { types: ['verification'], subjectId: id, outcome: 'withdrawn' });
}
