import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Divider } from '../../../components/layout/Divider';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { Footnote } from '../../../components/text/Footnote';
import { getAssetName } from '../../../constants/currencies';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { useGetConfigQuery } from '../../../services/configApi';
import { useQuoteQuery } from '../../../services/quotesApi';
import { useGetAvailableBalancesQuery } from '../../../services/walletsApi';
import { combineQueries } from '../../../utils/combineQueries';
import { getFirstName } from '../../../utils/names';
import { PaymentRows } from '../PaymentRows';
import { splitCardPayment } from '../payments';
import { ConfirmFooter } from './ConfirmFooter';
import { PriceRows } from '../../../components/sending/PriceRows';
import { TransferHeader } from '../TransferHeader';
import { WalletMaximumNotice } from '../WalletMaximumNotice';

function getCardAud({ quote: { sendAud }, balances, config }) {
  const minimumCardAud = config.fundings.minimumAud;
  return splitCardPayment({ sendAud, availableAud: balances.AUD, minimumCardAud }).cardAud;
}

function QuoteSummary({ quote, cardAud, paymentReference }) {
  const { t } = useTranslation();
  const { formatAud, formatPayout, getAccountRow } = useTransferFormatters();
  const { recipient, sendAud, deliveryEstimate } = quote;

  return (
    <>
      <TransferHeader transfer={quote} />
      <Card padding="detailRows">
        <DetailRow label={t('send.labels.youSend')} value={formatAud(sendAud)} />
        <PaymentRows payment={{ ...quote, cardAud }} />
        <PriceRows quote={quote} />
        <Divider className="my-1.5" />
        <DetailRow
          label={t('send.labels.recipientGets', { name: getFirstName(recipient.name) })}
          value={formatPayout(quote)}
          valueColor="positive"
        />
      </Card>
      <WalletMaximumNotice quote={quote} />
      {quote.sourceAsset ? (
        <Footnote>{t('send.confirm.sale', { name: getAssetName(quote.sourceAsset) })}</Footnote>
      ) : null}
      <Card padding="detailRows">
        <DetailRow {...getAccountRow(recipient)} />
        <DetailRow
          label={t('send.labels.country')}
          value={t(`common.countries.${recipient.countryCode}`)}
        />
        {paymentReference ? (
          <DetailRow label={t('send.paymentReference.label')} value={paymentReference} />
        ) : null}
        <DetailRow
          label={t('send.labels.arrives')}
          value={t(`send.estimates.${deliveryEstimate}`)}
        />
      </Card>
      <Notice message={t('send.confirm.caution')} />
    </>
  );
}

/**
 * Params: `quoteRequest`, whose cached quote the user has seen on SendQuote, `paymentMethod` and
 * `paymentReference`.
 */
export function SendConfirmScreen({ route }) {
  const { t } = useTranslation();
  const { quoteRequest, paymentMethod, paymentReference } = route.params;
  const quoteQuery = useQuoteQuery(quoteRequest);
  const query = combineQueries({
    quote: quoteQuery,
    config: useGetConfigQuery(),
    balances: useGetAvailableBalancesQuery(),
  });
  const balances = query.currentData?.balances;

  return (
    <Screen
      title={t('send.confirm.title')}
      footer={
        balances ? (
          <ConfirmFooter
            quoteQuery={quoteQuery}
            paymentMethod={paymentMethod}
            paymentReference={paymentReference}
            balances={balances}
          />
        ) : null
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ quote }) => (
          <QuoteSummary
            quote={quote}
            cardAud={paymentMethod === 'card' ? getCardAud(query.currentData) : null}
            paymentReference={paymentReference}
          />
        )}
      </QueryState>
    </Screen>
  );
}
