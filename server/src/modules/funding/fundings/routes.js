import { readAttempt } from '../../core/idempotency/attempt.js';
import { RETURN_PAGE_PATH, sendReturnPage } from './returnPage.js';
import { recheckForOperator } from './review.js';
import { cancelFunding, getFunding, recordCheckoutReturn, startFunding } from './service.js';

export function addFundingRoutes(router, context, { allowAnyone, requireOperator, requireUser }) {
  router.post('/fundings', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    const returnUrl = context.config.getPublicUrl(request) + RETURN_PAGE_PATH;
    response.status(201).json(await startFunding(context, attempt, { ...request.body, returnUrl }));
  });

  router.get('/fundings/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getFunding(context, { userId: user.id, fundingId: params.id }));
  });

  router.post('/fundings/:id/cancel', requireUser, async ({ user, params }, response) => {
    response.json(await cancelFunding(context, { userId: user.id, fundingId: params.id }));
  });

  router.post(
    '/operator/fundings/:id/recheck',
    requireOperator,
    async ({ user, params }, response) => {
      response.json(
        await recheckForOperator(context, { operatorId: user.id, fundingId: params.id }),
      );
    },
  );

  router.get(RETURN_PAGE_PATH, allowAnyone, async (request, response) => {
    await recordCheckoutReturn(context, request.query.payment_id);
    sendReturnPage(request, response);
  });
}
