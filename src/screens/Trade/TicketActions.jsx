import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { FooterHint } from '../../components/forms/FooterHint';
import { useTradingDisabledReason } from '../../hooks/usePrices';
import { calculateShortfall, getPaidCurrency } from '../../utils/tradeOrder';

export const ERROR_APPEARANCE = { color: 'negative', icon: 'alert-circle' };

/**
 * @typedef {object} Restriction Why a ticket cannot be submitted.
 * @property {object} hint The props of a FooterHint.
 * @property {object} [action] The props of a Button that resolves it.
 */

/** Returns the Restriction that the account, the price or the wallet puts on `terms`, or null. */
export function useAccountRestriction({ selection, terms, balances }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useTradingDisabledReason([selection.base, selection.quote]);
  const currency = getPaidCurrency(selection);
  const shortfall = calculateShortfall(terms, balances);

  const openFunding = () =>
    navigation.navigate('FundWallet', { amountAud: shortfall?.amount, returnTo: 'TradeTicket' });
  const action =
    currency === 'AUD' ? { label: t('common.fundWallet'), onPress: openFunding } : null;

  if (disabledReason) return { hint: { message: disabledReason } };
  if (shortfall)
    return { hint: { message: t('common.insufficientBalance'), ...ERROR_APPEARANCE }, action };
  if (new Big(balances[currency]).eq(0))
    return { hint: { message: t('trade.emptyBalance', { currency }) }, action };
  return null;
}

/** The submit button, which takes the other props, with the hint and action of `restriction`. */
export function TicketActions({ restriction, ...buttonProps }) {
  return (
    <>
      {restriction ? <FooterHint {...restriction.hint} /> : null}
      <ButtonRow>
        {restriction?.action ? <Button variant="contrast" {...restriction.action} /> : null}
        <Button
          icon={restriction?.action ? undefined : 'finger-print'}
          isDisabled={restriction !== null}
          {...buttonProps}
        />
      </ButtonRow>
    </>
  );
}
