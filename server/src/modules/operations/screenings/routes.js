import { Router } from 'express';
import { toSinglePage } from '../../../db/paging.js';
import { screenName } from '../../identity/sanctions/service.js';

export function createScreeningRouter(context, { requireOperator }) {
  const router = Router();

  router.post('/operator/screenings', requireOperator, async ({ body }, response) => {
    response.json(toSinglePage(await screenName(context, body.name)));
  });

  return router;
}
