import { Router } from 'express';
import { addAlertRoutes } from './automation/alerts/routes.js';
import { recipientListener } from './automation/schedules/recipientListener.js';
import { addScheduleRoutes } from './automation/schedules/routes.js';
import { addActivityRoutes } from './core/activity/routes.js';
import { addNotificationRoutes } from './core/notifications/routes.js';
import { addBankDepositRoutes } from './funding/bankDeposits/routes.js';
import { addChargebackRoutes } from './funding/chargebacks/routes.js';
import { addCorrectionRoutes } from './funding/corrections/routes.js';
import { addFundingRoutes } from './funding/fundings/routes.js';
import { addRefundRoutes } from './funding/refunds/routes.js';
import { addDetailsRoutes } from './identity/details/routes.js';
import { addKycRoutes } from './identity/kyc/routes.js';
import { addLegalRoutes } from './identity/legal/routes.js';
import { addMoneyActionRoutes } from './identity/moneyActions/routes.js';
import { addPasswordRoutes } from './identity/passwords/routes.js';
import { addSecurityRoutes } from './identity/security/routes.js';
import { addSessionRoutes } from './identity/sessions/routes.js';
import { addUserRoutes } from './identity/users/routes.js';
import { addAuditLogRoutes } from './operations/auditLog/routes.js';
import { addCaseRoutes } from './operations/cases/routes.js';
import { addCustomerRoutes } from './operations/customers/routes.js';
import { addOverviewRoutes } from './operations/overview/routes.js';
import { addReportRoutes } from './operations/reports/routes.js';
import { addScreeningRoutes } from './operations/screenings/routes.js';
import { addSearchRoutes } from './operations/search/routes.js';
import { addVaultRoutes } from './saving/vault/routes.js';
import { addCorridorRoutes } from './sending/corridors/routes.js';
import { addEstimateRoutes } from './sending/estimates/routes.js';
import { addPayeeRoutes } from './sending/payees/routes.js';
import { addRecipientRoutes } from './sending/recipients/routes.js';
import { addTransferRoutes } from './sending/transfers/routes.js';
import { addWithdrawalRoutes } from './sending/withdrawals/routes.js';
import { addClosureRoutes } from './support/closure/routes.js';
import { addHelpRoutes } from './support/help/routes.js';
import { addHoldingRoutes } from './trading/holdings/routes.js';
import { addOrderRoutes } from './trading/orders/routes.js';
import { addOtcRoutes } from './trading/otc/routes.js';
import { addPriceRoutes } from './trading/prices/routes.js';
import { addTradeRoutes } from './trading/trades/routes.js';
import { addConfigRoutes } from './views/config/routes.js';
import { addHealthRoutes } from './views/health/routes.js';
import { addHomeRoutes } from './views/home/routes.js';
import { addStatementRoutes } from './views/statements/routes.js';
import { addTaxRoutes } from './views/tax/routes.js';
import { addWalletRoutes } from './views/wallets/routes.js';

// Express tries the routes in order, so the busiest come first.
const MODULE_ROUTES = [
  addHomeRoutes,
  addTransferRoutes,
  addPriceRoutes,
  addTradeRoutes,
  addActivityRoutes,
  addWalletRoutes,
  addFundingRoutes,
  addRefundRoutes,
  addChargebackRoutes,
  addCorrectionRoutes,
  addMoneyActionRoutes,
  addHealthRoutes,
  addSessionRoutes,
  addPasswordRoutes,
  addSecurityRoutes,
  addUserRoutes,
  addConfigRoutes,
  addKycRoutes,
  addDetailsRoutes,
  addHelpRoutes,
  addLegalRoutes,
  addClosureRoutes,
  addBankDepositRoutes,
  addWithdrawalRoutes,
  addCorridorRoutes,
  addEstimateRoutes,
  (router, context, guards) => addRecipientRoutes(router, context, guards, recipientListener),
  addScheduleRoutes,
  addAlertRoutes,
  addPayeeRoutes,
  addHoldingRoutes,
  addOrderRoutes,
  addOtcRoutes,
  addVaultRoutes,
  addStatementRoutes,
  addTaxRoutes,
  addNotificationRoutes,
  addScreeningRoutes,
  addSearchRoutes,
  addCustomerRoutes,
  addCaseRoutes,
  addAuditLogRoutes,
  addReportRoutes,
  addOverviewRoutes,
];

/**
 * Returns one router for all modules, because Express defers a request to the next turn of the event
 * loop after each router that does not match it. `guards` is the result of `createGuards`.
 */
export function createRouter(context, guards) {
  const router = Router();
  for (const addRoutes of MODULE_ROUTES) addRoutes(router, context, guards);
  return router;
}
