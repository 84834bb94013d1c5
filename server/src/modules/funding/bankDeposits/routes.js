import { getDeposit, getDepositDetails } from './service.js';

export function addBankDepositRoutes(router, context, { requireUser }) {
  router.get('/deposit-details', requireUser, async ({ user }, response) => {
    response.json(await getDepositDetails(context, user));
  });

  router.get('/bank-deposits/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getDeposit(context, { userId: user.id, depositId: params.id }));
  });
}
