import { activityRoutes } from './activity/routes.js';
import { auditRoutes } from './audit/routes.js';
import { authRoutes } from './auth/routes.js';
import { closureRoutes } from './closure/routes.js';
import { configRoutes } from './config/routes.js';
import { corridorRoutes } from './corridors/routes.js';
import { customerRoutes } from './customers/routes.js';
import { fundingRoutes } from './fundings/routes.js';
import { healthRoutes } from './health/routes.js';
import { holdingRoutes } from './holdings/routes.js';
import { homeRoutes } from './home/routes.js';
import { idempotencyRoutes } from './idempotency/routes.js';
import { kycRoutes } from './kyc/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { otcRoutes } from './otc/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { passwordRoutes } from './passwords/routes.js';
import { payeeRoutes } from './payees/routes.js';
import { priceRoutes } from './prices/routes.js';
import { quoteRoutes } from './quotes/routes.js';
import { recipientRoutes } from './recipients/routes.js';
import { statementRoutes } from './statements/routes.js';
import { tradeRoutes } from './trades/routes.js';
import { transferRoutes } from './transfers/routes.js';
import { userRoutes } from './users/routes.js';
import { vaultRoutes } from './vault/routes.js';
import { walletRoutes } from './wallets/routes.js';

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
