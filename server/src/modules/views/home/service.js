import { formatAmount, sumAmounts } from '../../../utils/amounts.js';
import { listActivity } from '../../core/activity/service.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';
import { countUnreadNotifications } from '../../core/notifications/service.js';
import { formatUser } from '../../identity/users/responses.js';
import { formatRecipient } from '../../sending/recipients/responses.js';
import { listRecentRecipients } from '../../sending/recipients/service.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';

const RECENT_RECIPIENT_COUNT = 4;
const RECENT_ACTIVITY_COUNT = 5;

export async function getHome(context, user) {
  const userId = user.id;
  const [balances, pricesAud, recipients, activityPage, unreadNotificationCount] =
    await Promise.all([
      listBalances(context, userId),
      getPricesAud(context),
      listRecentRecipients(context, { userId, rowLimit: RECENT_RECIPIENT_COUNT }),
      listActivity(context, { userId, limit: RECENT_ACTIVITY_COUNT }),
      countUnreadNotifications(context, userId),
    ]);

  return {
    user: formatUser(user),
    audAvailable: formatAmount(findBalance(balances, 'available', 'AUD').amount, 'AUD'),
    audLocked: formatAmount(findBalance(balances, 'locked', 'AUD').amount, 'AUD'),
    totalValueAud: formatAmount(getTotalValueAud(balances, pricesAud), 'AUD'),
    recentRecipients: recipients.map(formatRecipient),
    recentActivity: activityPage.items,
    unreadNotificationCount,
  };
}

// Locked AUD belongs to a transfer or refund in progress, so it is not one of the user's assets.
function getTotalValueAud(balances, pricesAud) {
  const ownedBalances = balances.filter(({ account }) => account !== 'locked');
  return sumAmounts(ownedBalances.map((balance) => getValueAud(pricesAud, balance)));
}
