import { accountRoutes } from '../screens/Account/routes';
import { activityRoutes } from '../screens/Activity/routes';
import { alertRoutes } from '../screens/Alerts/routes';
import { fundingRoutes } from '../screens/Funding/routes';
import { marketsRoutes } from '../screens/Markets/routes';
import { notificationsRoutes } from '../screens/Notifications/routes';
import { operatorRoutes } from '../screens/Operator/routes';
import { orderRoutes } from '../screens/Orders/routes';
import { otcRoutes } from '../screens/Otc/routes';
import { rateRoutes } from '../screens/Rates/routes';
import { receiveRoutes } from '../screens/Receive/routes';
import { recipientsRoutes } from '../screens/Recipients/routes';
import { scheduleRoutes } from '../screens/Schedules/routes';
import { sendRoutes } from '../screens/Send/routes';
import { settingsRoutes } from '../screens/Settings/routes';
import { supportRoutes } from '../screens/Support/routes';
import { taxRoutes } from '../screens/Tax/routes';
import { tradeRoutes } from '../screens/Trade/routes';
import { vaultRoutes } from '../screens/Vault/routes';
import { verificationRoutes } from '../screens/Verification/routes';
import { withdrawRoutes } from '../screens/Withdraw/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} [path] The deep link that opens the screen.
 * @property {boolean} [isVerificationRequired] Shows Verification until the user is approved.
 * @property {boolean} [isOperatorRequired] Shows a refusal to a customer.
 */

/** @type {Route[]} The screens that open above the tabs. */
export const signedInRoutes = [
  ...accountRoutes,
  ...activityRoutes,
  ...alertRoutes,
  ...fundingRoutes,
  ...marketsRoutes,
  ...notificationsRoutes,
  ...operatorRoutes,
  ...orderRoutes,
  ...otcRoutes,
  ...rateRoutes,
  ...receiveRoutes,
  ...recipientsRoutes,
  ...scheduleRoutes,
  ...sendRoutes,
  ...settingsRoutes,
  ...supportRoutes,
  ...taxRoutes,
  ...tradeRoutes,
  ...vaultRoutes,
  ...verificationRoutes,
  ...withdrawRoutes,
];
