import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { emptyVault } from '../../saving/vault/service.js';
import { refundFundings } from '../../funding/refunds/service.js';
import { closeAccount, forfeitHoldings, getClosure, withdrawClosingBalance } from './service.js';

export const closureRoutes = [
  {
    method: 'get',
    path: '/me/closure',
    access: 'user',
    handle: (context, { user }) => withUserLock(context, user.id, getClosure),
  },
  {
    method: 'delete',
    path: '/me',
    access: 'user',
    handle: (context, { user }) => closeAccount(context, user.id),
  },
  {
    method: 'post',
    path: '/me/closing-withdrawal',
    access: 'user',
    status: 201,
    handle: asMoneyAction((context, { user, body }) =>
      withdrawClosingBalance(context, { user, bankAccount: body }),
    ),
  },
  {
    method: 'post',
    path: '/me/vault-closure',
    access: 'user',
    handle: asClosureStep((context, user) => emptyVault(context, user.id)),
  },
  {
    method: 'post',
    path: '/me/forfeitures',
    access: 'user',
    handle: asClosureStep(forfeitHoldings),
  },
  {
    method: 'post',
    path: '/fundings/refunds',
    access: 'user',
    handle: asClosureStep(refundFundings),
  },
];

/** Runs `clearBlockers(context, user)` as a money action that answers with the remaining blockers. */
function asClosureStep(clearBlockers) {
  return asMoneyAction(
    async (context, { user }) => {
      await clearBlockers(context, user);
      return getClosure(context, user);
    },
    { isKycRequired: false },
  );
}
