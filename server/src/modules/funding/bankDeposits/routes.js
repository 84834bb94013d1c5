import { Router } from 'express';
import { getDeposit, getDepositDetails } from './service.js';

export function createBankDepositRouter(context, { requireUser }) {
  const router = Router();

  router.get('/deposit-details', requireUser, async ({ user }, response) => {
    response.json(await getDepositDetails(context, user));
  });

  router.get('/bank-deposits/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getDeposit(context, { userId: user.id, depositId: params.id }));
  });

  return router;
}
