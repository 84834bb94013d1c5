import {
  approveSubmission,
  getSubmission,
  listPendingSubmissions,
  rejectSubmission,
} from './reviewService.js';
import { getKyc, submitKyc } from './service.js';

export const kycRoutes = [
  {
    method: 'get',
    path: '/kyc',
    access: 'user',
    handle: (context, { user }) => getKyc(context, user),
  },
  {
    method: 'post',
    path: '/kyc',
    access: 'user',
    status: 201,
    handle: (context, { user, body }) => submitKyc(context, { userId: user.id, fields: body }),
  },
  {
    method: 'get',
    path: '/operator/kyc',
    access: 'operator',
    handle: (context, { query }) => listPendingSubmissions(context, query),
  },
  {
    method: 'get',
    path: '/operator/kyc/:id',
    access: 'operator',
    handle: (context, { params }) => getSubmission(context, params.id),
  },
  {
    method: 'post',
    path: '/operator/kyc/:id/approve',
    access: 'operator',
    handle: (context, { user, params }) =>
      approveSubmission(context, { operatorId: user.id, submissionId: params.id }),
  },
  {
    method: 'post',
    path: '/operator/kyc/:id/reject',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      rejectSubmission(context, {
        operatorId: user.id,
        submissionId: params.id,
        reason: body.reason,
      }),
  },
];
