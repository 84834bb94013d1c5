import {
  approveSubmission,
  rejectSubmission,
  viewPendingSubmissions,
  viewSubmission,
} from './reviewService.js';
import { getKyc, submitKyc } from './service.js';

export function addKycRoutes(router, context, { requireUser, requireOperator }) {
  router.get('/kyc', requireUser, async ({ user }, response) => {
    response.json(await getKyc(context, user));
  });

  router.post('/kyc', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await submitKyc(context, { userId: user.id, fields: body }));
  });

  router.get('/operator/kyc', requireOperator, async ({ user, query }, response) => {
    response.json(await viewPendingSubmissions(context, { ...query, operatorId: user.id }));
  });

  router.get('/operator/kyc/:id', requireOperator, async ({ user, params }, response) => {
    response.json(await viewSubmission(context, { operatorId: user.id, submissionId: params.id }));
  });

  router.post(
    '/operator/kyc/:id/approve',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { ...body, operatorId: user.id, submissionId: params.id };
      response.json(await approveSubmission(context, input));
    },
  );

  router.post(
    '/operator/kyc/:id/reject',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { operatorId: user.id, submissionId: params.id, reason: body.reason };
      response.json(await rejectSubmission(context, input));
    },
  );
}
