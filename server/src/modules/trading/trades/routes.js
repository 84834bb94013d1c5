import { readAttempt } from '../../core/idempotency/attempt.js';
import { confirmTradeQuote, createTradeQuote, getTrade, listTrades } from './service.js';

export function addTradeRoutes(router, context, { requireUser }) {
  router.post('/trades/quotes', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await createTradeQuote(context, { ...body, userId: user.id }));
  });

  router.post('/trades', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await confirmTradeQuote(context, attempt, request.body));
  });

  router.get('/trades', requireUser, async ({ user, query }, response) => {
    response.json(await listTrades(context, { ...query, userId: user.id }));
  });

  router.get('/trades/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getTrade(context, { userId: user.id, tradeId: params.id }));
  });
}
