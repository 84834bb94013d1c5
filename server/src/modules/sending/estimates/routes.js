import { estimateTransfer, getCorridorRates } from './service.js';

const REQUESTS_PER_IP_ADDRESS = {
  name: 'estimate_ip',
  points: 120,
  durationSeconds: 60,
  isPerProcess: true,
};

export function addEstimateRoutes(router, context, { allowAnyone, requireUser }) {
  router.get('/estimates', allowAnyone, async ({ query, ip }, response) => {
    await context.rateLimiter.consumePoint(REQUESTS_PER_IP_ADDRESS, ip);
    response.json(await estimateTransfer(context, query));
  });

  router.get('/rates', requireUser, async ({ query }, response) => {
    response.json(await getCorridorRates(context, query.countryCode));
  });
}
