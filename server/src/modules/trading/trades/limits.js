import { subSeconds } from 'date-fns/subSeconds';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { getAvailableAccount } from '../../core/ledger/accounts.js';
import { getBalance } from '../../core/ledger/balances.js';
import { createTradeError } from './errors.js';
import { sumTradeValuesAud } from './repository.js';
import { MINIMUM_TRADE_AUD, OTC_THRESHOLD_AUD, OTC_WINDOW_SECONDS } from './rules.js';

/** Throws unless `terms` alone are from the minimum trade to under the OTC threshold. */
export async function assertTradeSize(context, { userId, terms }) {
  if (terms.valueAud.gte(OTC_THRESHOLD_AUD)) throw createOtcRequiredError(terms);
  if (terms.valueAud.lt(MINIMUM_TRADE_AUD) && !(await isSellAll(context, { userId, terms }))) {
    throw createTradeError('trade_below_minimum', { minimumAud: MINIMUM_TRADE_AUD });
  }
}

/**
 * Throws `otc_required` if `terms` and the user's recent trades like it reach the OTC threshold.
 * Without recent trades it passes, so that an order still fills after a rise takes it over.
 */
export async function assertWithinOtcWindow(context, { userId, terms }) {
  const { base, side, valueAud } = terms;
  const since = subSeconds(context.clock.now(), OTC_WINDOW_SECONDS);
  const recentValueAud = await sumTradeValuesAud(context, { userId, base, side, since });

  if (recentValueAud.gt(ZERO) && recentValueAud.plus(valueAud).gte(OTC_THRESHOLD_AUD)) {
    throw createOtcRequiredError(terms, { recentValueAud: formatAmount(recentValueAud, 'AUD') });
  }
}

function createOtcRequiredError({ valueAud }, params) {
  return createTradeError('otc_required', {
    thresholdAud: OTC_THRESHOLD_AUD,
    valueAud: formatAmount(valueAud, 'AUD'),
    ...params,
  });
}

async function isSellAll(context, { userId, terms: { side, base, baseAmount } }) {
  if (side !== 'sell' || baseAmount.eq(ZERO)) return false;
  return baseAmount.eq(await getBalance(context, getAvailableAccount(userId), base));
}
