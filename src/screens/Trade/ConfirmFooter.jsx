import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Countdown } from '../../components/Countdown';
import { FooterHint } from '../../components/FooterHint';
import { getErrorMessage } from '../../utils/getErrorMessage';

const ERROR_APPEARANCE = { color: 'negative', icon: 'alert-circle' };

/** Returns the FooterHint props that say why Confirm is disabled, or null if it is enabled. */
function getHint(
  t,
  { tradingDisabledReason, order, shortfall, quoteQuery: { tradeQuote, error } },
) {
  if (tradingDisabledReason) return { message: tradingDisabledReason };
  if (!order) return { message: t('trade.enterAmount') };
  if (shortfall) return { message: t('common.insufficientBalance'), ...ERROR_APPEARANCE };
  if (error) return { message: getErrorMessage(t, error), ...ERROR_APPEARANCE };
  return tradeQuote ? null : { message: t('trade.gettingPrice') };
}

export function ConfirmFooter({ isSubmitting, onConfirm, ...ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shortfall, quoteQuery } = ticket;
  const { tradeQuote, isRefreshing, error, refetch } = quoteQuery;

  const hint = getHint(t, ticket);
  const isRetryable = !shortfall && (error?.status === null || error?.status >= 500);
  const openFunding = () =>
    navigation.navigate('FundWallet', { amountAud: shortfall.amount, returnTo: 'TradeTicket' });

  return (
    <>
      {hint ? (
        <FooterHint {...hint} />
      ) : (
        <Countdown
          label={t('trade.priceHeld')}
          deadlineMs={tradeQuote.deadlineMs}
          totalSeconds={tradeQuote.expiresInSeconds}
        />
      )}
      <ButtonRow>
        {shortfall?.currency === 'AUD' ? (
          <Button variant="contrast" label={t('common.fundWallet')} onPress={openFunding} />
        ) : null}
        {isRetryable ? (
          <Button
            variant="contrast"
            label={t('common.retry')}
            isLoading={isRefreshing}
            onPress={refetch}
          />
        ) : null}
        <Button
          label={t('common.confirm')}
          isDisabled={Boolean(hint)}
          isLoading={isSubmitting || (isRefreshing && !hint)}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}
