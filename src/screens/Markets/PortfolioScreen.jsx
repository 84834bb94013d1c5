import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailRowsSkeleton, ListSkeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { DetailRow } from '../../components/rows/DetailRow';
import { AmountText } from '../../components/text/AmountText';
import { Footnote } from '../../components/text/Footnote';
import { Text } from '../../components/text/Text';
import { TaxReportLink } from '../../components/trading/TaxReportLink';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useGetHoldingsQuery, useGetPortfolioQuery } from '../../services/holdingsApi';
import { useListOpenOrdersQuery } from '../../services/ordersApi';
import { combineQueries } from '../../utils/combineQueries';
import { getChangeColor } from '../../utils/priceChange';
import { Allocation } from './Allocation';
import { listAccountValues } from './listAccountValues';

const RETURN_KEYS = ['unrealisedGainAud', 'realisedGainAud', 'interestAud'];

function ReturnCard({ portfolio }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const formatGain = (gainAud) => formatBalance(gainAud, 'AUD', { isSigned: true });

  return (
    <Card padding="detailRows">
      <View accessible className="py-2">
        <Text variant="caption" color="textSecondary">
          {t('markets.returns.total')}
        </Text>
        <AmountText
          color={getChangeColor(portfolio.totalReturnAud)}
          text={formatGain(portfolio.totalReturnAud)}
        />
      </View>
      <Divider className="my-1.5" />
      {RETURN_KEYS.map((key) => (
        <DetailRow
          key={key}
          label={t(`markets.returns.${key}`)}
          value={formatGain(portfolio[key])}
          valueColor={getChangeColor(portfolio[key])}
        />
      ))}
    </Card>
  );
}

function ValueCard({ portfolio }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const { data: orders = [] } = useListOpenOrdersQuery();
  const heldAud = orders.reduce((total, order) => total.plus(order.quoteAmount ?? 0), new Big(0));

  return (
    <Card padding="detailRows">
      {listAccountValues(portfolio).map(([account, valueAud]) => (
        <DetailRow
          key={account}
          label={t(`markets.accounts.${account}`)}
          value={formatBalance(valueAud, 'AUD')}
        />
      ))}
      <Divider className="my-1.5" />
      <DetailRow
        label={t('markets.portfolio.total')}
        value={formatBalance(portfolio.valueAud, 'AUD')}
      />
      {heldAud.gt(0) ? (
        <DetailRow label={t('markets.portfolio.heldCash')} value={formatBalance(heldAud, 'AUD')} />
      ) : null}
    </Card>
  );
}

function PortfolioSkeleton() {
  return (
    <>
      <DetailRowsSkeleton rowCount={5} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function PortfolioScreen() {
  const { t } = useTranslation();
  const query = combineQueries({
    portfolio: useGetPortfolioQuery('1D'),
    holdings: useGetHoldingsQuery(),
  });
  useRefetchOnFocus(query);

  return (
    <Screen title={t('markets.portfolio.title')} refreshQuery={query}>
      <QueryState query={query} skeleton={<PortfolioSkeleton />}>
        {({ portfolio, holdings }) => (
          <>
            <ReturnCard portfolio={portfolio} />
            <Footnote>{t('markets.returns.explanation')}</Footnote>
            <Allocation holdings={holdings.items} />
            <SectionHeader title={t('markets.portfolio.accounts')} />
            <ValueCard portfolio={portfolio} />
            <Footnote>{t('markets.portfolio.cashExplanation')}</Footnote>
            <TaxReportLink />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
