import { readAttempt } from '../../core/idempotency/attempt.js';
import {
  declineUnpricedRequest,
  getOperatorOtcRequest,
  listOtcQueue,
  quoteOtcRequest,
} from './deskService.js';
import {
  acceptOtcQuote,
  createOtcRequest,
  declineOtcRequest,
  getOtcRequest,
  listOtcRequests,
} from './service.js';

export function addOtcRoutes(router, context, { requireUser, requireOperator }) {
  router.post('/otc', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await createOtcRequest(context, attempt, request.body));
  });

  router.get('/otc', requireUser, async ({ user, query }, response) => {
    response.json(await listOtcRequests(context, { ...query, userId: user.id }));
  });

  router.get('/otc/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getOtcRequest(context, { userId: user.id, otcRequestId: params.id }));
  });

  router.post('/otc/:id/accept', requireUser, async (request, response) => {
    response.json(await acceptOtcQuote(context, readAttempt(request), request.params.id));
  });

  router.post('/otc/:id/decline', requireUser, async ({ user, params }, response) => {
    response.json(await declineOtcRequest(context, { userId: user.id, otcRequestId: params.id }));
  });

  router.get('/operator/otc', requireOperator, async ({ query }, response) => {
    response.json(await listOtcQueue(context, query));
  });

  router.get('/operator/otc/:id', requireOperator, async ({ params }, response) => {
    response.json(await getOperatorOtcRequest(context, params.id));
  });

  router.post(
    '/operator/otc/:id/quote',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { ...body, operatorId: user.id, otcRequestId: params.id };
      response.json(await quoteOtcRequest(context, input));
    },
  );

  router.post(
    '/operator/otc/:id/decline',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { ...body, operatorId: user.id, otcRequestId: params.id };
      response.json(await declineUnpricedRequest(context, input));
    },
  );
}
