import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { recordAuditEntry, recordPolledIdentityViews } from '../../core/audit/service.js';
import { closeCases } from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { createUserError } from '../users/errors.js';
import { setKycState, withUserLock } from '../users/service.js';
import { createKycError } from './errors.js';
import { submissionLifecycle } from './lifecycle.js';
import {
  selectLatestDocuments,
  selectOperatorSubmission,
  selectPendingSubmissions,
  updateSubmissionStatus,
} from './repository.js';
import { formatOperatorSubmission, revealDocNumber } from './responses.js';

export async function viewPendingSubmissions(context, { operatorId, ...pageQuery }) {
  const page = await readPage(
    pageQuery,
    (range) => selectPendingSubmissions(context, range),
    (submission) => formatOperatorSubmission(context, submission),
  );
  const views = page.items.map(({ id, userId }) => ({ customerId: userId, resourceId: id }));
  await recordPolledIdentityViews(context, { operatorId, views });
  return page;
}

/** Returns the identity and document of each of `userIds`. The caller audits the disclosure. */
export async function listIdentityDocuments(context, userIds) {
  const documents = await selectLatestDocuments(context, userIds);
  return documents.map((document) => revealDocNumber(context, document));
}

export async function viewSubmission(context, { operatorId, submissionId }) {
  const submission = await getSubmission(context, submissionId);
  await recordAuditEntry(context, {
    operatorId,
    action: 'kyc_viewed',
    customerId: submission.userId,
    resourceId: submission.id,
  });
  return submission;
}

async function getSubmission(context, submissionId) {
  const submission = await selectOperatorSubmission(context, submissionId);
  if (!submission) throw createCommonError('not_found');
  return formatOperatorSubmission(context, submission);
}

export function approveSubmission(context, { operatorId, submissionId, verificationMethod }) {
  return decideSubmission(context, {
    operatorId,
    submissionId,
    status: 'approved',
    eventType: 'kyc_approved',
    verificationMethod,
  });
}

export function rejectSubmission(context, { operatorId, submissionId, reason }) {
  return decideSubmission(context, {
    operatorId,
    submissionId,
    status: 'rejected',
    eventType: 'kyc_rejected',
    reason: reason.trim(),
  });
}

async function decideSubmission(context, decision) {
  const { operatorId, submissionId, status, eventType, reason } = decision;
  const { userId } = await getSubmission(context, submissionId);
  if (userId === operatorId) throw createKycError('own_kyc_submission');

  return withUserLock(context, userId, async (transaction, user) => {
    if (user.closedAt) throw createUserError('account_closed');

    const submission = await selectOperatorSubmission(transaction, submissionId);
    if (!submissionLifecycle.isOpen(submission.status)) throw createKycError('kyc_already_decided');
    submissionLifecycle.assertTransition(submission.status, status);

    await updateSubmissionStatus(transaction, decision);
    await closeCases(transaction, {
      types: ['verification'],
      subjectId: submissionId,
      outcome: status,
      operatorId,
      reason,
    });
    await setKycState(transaction, { ...submission, status, rejectReason: reason });
    await recordNotifications(transaction, [
      { userId, type: eventType, resourceId: submissionId, details: { reason } },
    ]);
    await recordAuditEntry(transaction, {
      operatorId,
      action: eventType,
      customerId: userId,
      resourceId: submissionId,
      details: { reason, verificationMethod: decision.verificationMethod },
    });
    return getSubmission(transaction, submissionId);
  });
}
