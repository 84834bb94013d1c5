import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { CurrencyPill } from '../../../components/forms/CurrencyPill';
import { Divider } from '../../../components/layout/Divider';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { getFirstName } from '../../../utils/names';
import { PriceRows } from '../PriceRows';
import { QuoteAmountInput } from './QuoteAmountInput';

export function QuoteCalculator({ draft, recipient, autoFocus }) {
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
      <PriceRows quote={quote} terms={terms} recipient={recipient} />
      <Divider className="mb-3.5 mt-2" />
      <QuoteAmountInput
        draft={draft}
        name="receiveAmount"
        color="positive"
        label={t('send.labels.recipientGets', { name: getFirstName(recipient.name) })}
        hint={isRoundedUp ? t('send.quote.roundedUp', { amount: formatPayout(quote) }) : null}
        trailing={
          <CurrencyPill currency={recipient.payoutCurrency} countryCode={recipient.countryCode} />
        }
      />
    </Card>
  );
}
