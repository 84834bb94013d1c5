import { activityRoutes } from './core/activity/routes.js';
import { auditRoutes } from './operations/auditLog/routes.js';
import { authRoutes } from './identity/auth/routes.js';
import { closureRoutes } from './views/closure/routes.js';
import { configRoutes } from './views/config/routes.js';
import { corridorRoutes } from './sending/corridors/routes.js';
import { customerRoutes } from './operations/customers/routes.js';
import { fundingRoutes } from './funding/fundings/routes.js';
import { healthRoutes } from './views/health/routes.js';
import { holdingRoutes } from './trading/holdings/routes.js';
import { homeRoutes } from './views/home/routes.js';
import { idempotencyRoutes } from './identity/moneyActions/routes.js';
import { kycRoutes } from './identity/kyc/routes.js';
import { notificationRoutes } from './core/notifications/routes.js';
import { otcRoutes } from './trading/otc/routes.js';
import { overviewRoutes } from './operations/overview/routes.js';
import { passwordRoutes } from './identity/passwords/routes.js';
import { payeeRoutes } from './sending/payees/routes.js';
import { priceRoutes } from './trading/prices/routes.js';
import { quoteRoutes } from './sending/quotes/routes.js';
import { recipientRoutes } from './sending/recipients/routes.js';
import { statementRoutes } from './views/statements/routes.js';
import { tradeRoutes } from './trading/trades/routes.js';
import { transferRoutes } from './sending/transfers/routes.js';
import { userRoutes } from './identity/users/routes.js';
import { vaultRoutes } from './saving/vault/routes.js';
import { walletRoutes } from './views/wallets/routes.js';

/** A route is `{ method, path, access, status?, handle }`. README.md describes each property. */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...passwordRoutes,
  ...userRoutes,
  ...homeRoutes,
  ...configRoutes,
  ...walletRoutes,
  ...quoteRoutes,
  ...transferRoutes,
  ...idempotencyRoutes,
  ...kycRoutes,
  ...closureRoutes,
  ...fundingRoutes,
  ...corridorRoutes,
  ...recipientRoutes,
  ...payeeRoutes,
  ...priceRoutes,
  ...holdingRoutes,
  ...tradeRoutes,
  ...otcRoutes,
  ...vaultRoutes,
  ...activityRoutes,
  ...statementRoutes,
  ...notificationRoutes,
  ...customerRoutes,
  ...auditRoutes,
  ...overviewRoutes,
];
