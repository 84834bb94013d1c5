import { createActivityRouter } from './core/activity/routes.js';
import { createNotificationRouter } from './core/notifications/routes.js';
import { createBankDepositRouter } from './funding/bankDeposits/routes.js';
import { createChargebackRouter } from './funding/chargebacks/routes.js';
import { createFundingRouter } from './funding/fundings/routes.js';
import { createRefundRouter } from './funding/refunds/routes.js';
import { createDetailsRouter } from './identity/details/routes.js';
import { createKycRouter } from './identity/kyc/routes.js';
import { createLegalRouter } from './identity/legal/routes.js';
import { createMoneyActionRouter } from './identity/moneyActions/routes.js';
import { createPasswordRouter } from './identity/passwords/routes.js';
import { createSecurityRouter } from './identity/security/routes.js';
import { createSessionRouter } from './identity/sessions/routes.js';
import { createUserRouter } from './identity/users/routes.js';
import { createAuditLogRouter } from './operations/auditLog/routes.js';
import { createCaseRouter } from './operations/cases/routes.js';
import { createCustomerRouter } from './operations/customers/routes.js';
import { createOverviewRouter } from './operations/overview/routes.js';
import { createReportRouter } from './operations/reports/routes.js';
import { createScreeningRouter } from './operations/screenings/routes.js';
import { createSearchRouter } from './operations/search/routes.js';
import { createVaultRouter } from './saving/vault/routes.js';
import { createCorridorRouter } from './sending/corridors/routes.js';
import { createEstimateRouter } from './sending/estimates/routes.js';
import { createPayeeRouter } from './sending/payees/routes.js';
import { createRecipientRouter } from './sending/recipients/routes.js';
import { createTransferRouter } from './sending/transfers/routes.js';
import { createWithdrawalRouter } from './sending/withdrawals/routes.js';
import { createHoldingRouter } from './trading/holdings/routes.js';
import { createOrderRouter } from './trading/orders/routes.js';
import { createOtcRouter } from './trading/otc/routes.js';
import { createPriceRouter } from './trading/prices/routes.js';
import { createTradeRouter } from './trading/trades/routes.js';
import { createAlertRouter } from './views/alerts/routes.js';
import { createClosureRouter } from './views/closure/routes.js';
import { createConfigRouter } from './views/config/routes.js';
import { createHealthRouter } from './views/health/routes.js';
import { createHelpRouter } from './views/help/routes.js';
import { createHomeRouter } from './views/home/routes.js';
import { recipientListener } from './views/schedules/recipientListener.js';
import { createScheduleRouter } from './views/schedules/routes.js';
import { createStatementRouter } from './views/statements/routes.js';
import { createTaxRouter } from './views/tax/routes.js';
import { createWalletRouter } from './views/wallets/routes.js';

// Express tries the routers in order, so the busiest come first.
const ROUTER_FACTORIES = [
  createHomeRouter,
  createTransferRouter,
  createPriceRouter,
  createTradeRouter,
  createActivityRouter,
  createWalletRouter,
  createFundingRouter,
  createRefundRouter,
  createChargebackRouter,
  createMoneyActionRouter,
  createHealthRouter,
  createSessionRouter,
  createPasswordRouter,
  createSecurityRouter,
  createUserRouter,
  createConfigRouter,
  createKycRouter,
  createDetailsRouter,
  createHelpRouter,
  createLegalRouter,
  createClosureRouter,
  createBankDepositRouter,
  createWithdrawalRouter,
  createCorridorRouter,
  createEstimateRouter,
  (context, guards) => createRecipientRouter(context, guards, recipientListener),
  createScheduleRouter,
  createAlertRouter,
  createPayeeRouter,
  createHoldingRouter,
  createOrderRouter,
  createOtcRouter,
  createVaultRouter,
  createStatementRouter,
  createTaxRouter,
  createNotificationRouter,
  createScreeningRouter,
  createSearchRouter,
  createCustomerRouter,
  createCaseRouter,
  createAuditLogRouter,
  createReportRouter,
  createOverviewRouter,
];

/** Returns the router of every module. `guards` is the result of `createGuards`. */
export function createRouters(context, guards) {
  return ROUTER_FACTORIES.map((createRouter) => createRouter(context, guards));
}
