import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { CurrencyPill } from '../forms/CurrencyPill';
import { Divider } from '../layout/Divider';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { getFirstName } from '../../utils/names';
import { PriceRows } from './PriceRows';
import { QuoteAmountInput } from './QuoteAmountInput';

/**
 * Both amounts of `draft` around its fee, its rate and any rows in `children`. `destination` is a
 * recipient or a corridor.
 */
export function TransferCalculator({
  draft,
  destination,
  receiveLabel,
  autoFocus,
  onChangeCountry,
  children,
}) {
  const { t } = useTranslation();
  const { formatPayout } = useTransferFormatters();
  const { quote, terms, request } = draft;
  // One cent is worth several units of some currencies, so the typed amount can be unreachable.
  const isRoundedUp =
    quote && request.receiveAmount && new Big(quote.receiveAmount).gt(request.receiveAmount);

  return (
    <Card>
      <QuoteAmountInput
        draft={draft}
        name="sendAud"
        label={t('send.labels.youSend')}
        trailing={<CurrencyPill currency="AUD" />}
        autoFocus={autoFocus}
      />
      <Divider className="mb-2 mt-3.5" />
      <PriceRows quote={quote} terms={terms} recipient={destination} />
      {children}
      <Divider className="mb-3.5 mt-2" />
      <QuoteAmountInput
        draft={draft}
        name="receiveAmount"
        color="positive"
        label={
          receiveLabel ?? t('send.labels.recipientGets', { name: getFirstName(destination.name) })
        }
        hint={isRoundedUp ? t('send.quote.roundedUp', { amount: formatPayout(quote) }) : null}
        trailing={
          <CurrencyPill
            currency={destination.payoutCurrency}
            countryCode={destination.countryCode}
            label={t('rates.changeDestination')}
            onPress={onChangeCountry}
          />
        }
      />
    </Card>
  );
}

/** Offers a retry for an error of `draft` that its amount field does not show. */
export function EstimateError({ draft: { error, typedField, refreshQuote } }) {
  const { t } = useTranslation();
  if (!error || error.params.field === typedField) return null;
  return (
    <Notice
      icon="refresh"
      title={t('rates.calculator.retry')}
      message={getErrorMessage(t, error)}
      onPress={refreshQuote}
    />
  );
}

function AmountSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-3 w-16 rounded-full" />
      <View className="flex-row justify-between">
        <Skeleton className="h-10 w-32 rounded-full" />
        <Skeleton className="h-10 w-20 rounded-full" />
      </View>
    </View>
  );
}

export function CalculatorSkeleton() {
  return (
    <Card className="gap-5">
      <AmountSkeleton />
      <Divider />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Divider />
      <AmountSkeleton />
    </Card>
  );
}
