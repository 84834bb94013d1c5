import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { Big } from '../../../utils/amounts.js';
import { RETURN_PAGE_PATH, sendReturnPage } from './returnPage.js';
import { createFunding, getFunding, openCheckout } from './service.js';

export const fundingRoutes = [
  { method: 'post', path: '/fundings', access: 'user', status: 201, handle: startFunding },
  {
    method: 'get',
    path: '/fundings/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getFunding(context, { userId: user.id, fundingId: params.id }),
  },
  {
    method: 'get',
    path: RETURN_PAGE_PATH,
    access: 'public',
    handle: (_context, request, response) => sendReturnPage(request, response),
  },
];

/** Commits the funding before the processor is called, so that no payment can lack its record. */
async function startFunding(context, request, response) {
  const userId = request.user.id;
  const amountAud = new Big(request.body.amountAud);
  const returnUrl = context.config.getPublicUrl(request) + RETURN_PAGE_PATH;
  const storeFunding = asMoneyAction(
    (transaction) => createFunding(transaction, { userId, amountAud, returnUrl }),
    { isKycRequired: false },
  );

  const funding = await storeFunding(context, request, response);
  const checkout = await openCheckout(context, { userId, fundingId: funding.id });
  return { ...funding, ...checkout };
}
