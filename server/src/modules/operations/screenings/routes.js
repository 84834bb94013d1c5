import { toSinglePage } from '../../../db/paging.js';
import { screenName } from '../../identity/sanctions/service.js';

export function addScreeningRoutes(router, context, { requireOperator }) {
  router.post('/operator/screenings', requireOperator, async ({ body }, response) => {
    response.json(toSinglePage(await screenName(context, body.name)));
  });
}
