import { formatAmount, sumAmounts, sumField, ZERO } from '../../../utils/amounts.js';
import { findNextSchedule } from '../../automation/schedules/service.js';
import { listActivity } from '../../core/activity/service.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';
import { countUnreadNotifications } from '../../core/notifications/service.js';
import { describeDebt } from '../../funding/repayments/service.js';
import { formatUser } from '../../identity/users/responses.js';
import { formatRecipient } from '../../sending/recipients/responses.js';
import { listRecentRecipients } from '../../sending/recipients/service.js';
import { findUsualCountryCode, hasSentTransfers } from '../../sending/transfers/service.js';
import { listOrderFunds } from '../../trading/orders/service.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';

const RECENT_TRANSFER_COUNT = 20;
const RECENT_RECIPIENT_COUNT = 4;
const RECENT_ACTIVITY_COUNT = 5;

export async function getHome(context, user) {
  const userId = user.id;
  const [balances, pricesAud, recipients, activityPage, unreadNotificationCount, debt] =
    await Promise.all([
      listBalances(context, userId),
      getPricesAud(context),
      listRecentRecipients(context, { userId, rowLimit: RECENT_RECIPIENT_COUNT }),
      listActivity(context, { userId, limit: RECENT_ACTIVITY_COUNT }),
      countUnreadNotifications(context, userId),
      describeDebt(context, userId),
    ]);

  const [usualCountryCode, nextSchedule, hasTransfers] = await Promise.all([
    findUsualCountryCode(context, { userId, rowLimit: RECENT_TRANSFER_COUNT }),
    findNextSchedule(context, userId),
    hasSentTransfers(context, userId),
  ]);

  const orderFunds = balances.some(isLocked) ? await listOrderFunds(context, userId) : [];
  const audInOrders = orderFunds.filter(({ currency }) => currency === 'AUD');

  return {
    user: formatUser(user),
    audAvailable: formatAmount(findBalance(balances, 'available', 'AUD').amount, 'AUD'),
    audLocked: formatAmount(findBalance(balances, 'locked', 'AUD').amount, 'AUD'),
    audInOrders: formatAmount(sumField(audInOrders, 'amount'), 'AUD'),
    totalValueAud: formatAmount(getTotalValueAud({ balances, orderFunds, pricesAud }), 'AUD'),
    recentRecipients: recipients.map(formatRecipient),
    recentActivity: activityPage.items,
    hasTransfers,
    usualCountryCode: usualCountryCode ?? recipients.find(isAbroad)?.countryCode ?? null,
    nextSchedule,
    unreadNotificationCount,
    debt,
  };
}

function isAbroad({ countryCode }) {
  return countryCode !== 'AU';
}

function isLocked({ account, amount }) {
  return account === 'locked' && amount.gt(ZERO);
}

// What a transfer or refund has locked is being paid out, whereas an order's funds are still assets.
function getTotalValueAud({ balances, orderFunds, pricesAud }) {
  const ownedFunds = [...balances.filter((balance) => !isLocked(balance)), ...orderFunds];
  return sumAmounts(ownedFunds.map((funds) => getValueAud(pricesAud, funds)));
}
