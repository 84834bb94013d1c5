import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { ListScreen } from '../../components/layout/ListScreen';
import { Screen } from '../../components/layout/Screen';
import { Footnote } from '../../components/text/Footnote';
import { useListStatementsQuery } from '../../services/statementsApi';
import { useGetTaxReportQuery } from '../../services/taxApi';
import { getCalendarYears } from '../../utils/financialYears';
import { TaxExports } from './TaxExports';
import { DisposalRow, InterestIncomeRow } from './TaxRows';
import { TaxSummaryCard } from './TaxSummaryCard';

const isDisposal = (item) => 'disposedDate' in item;
const renderItem = (item) =>
  isDisposal(item) ? <DisposalRow disposal={item} /> : <InterestIncomeRow payment={item} />;

function TaxSkeleton() {
  return (
    <>
      <Skeleton className="h-72 rounded-card" />
      <ListSkeleton rowCount={3} />
    </>
  );
}

function TaxEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="documents"
      title={t('tax.emptyTitle')}
      message={t('tax.emptyMessage')}
    >
      <Button
        isCompact
        label={t('markets.noPrice.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Markets' })}
      />
    </EmptyState>
  );
}

function YearReport({ years }) {
  const { t } = useTranslation();
  const [financialYear, setFinancialYear] = useState(years[0].financialYear);
  const query = useGetTaxReportQuery(financialYear);
  const report = query.currentData;
  const isCurrent = years.some((year) => year.isCurrent && year.financialYear === financialYear);

  const items = useMemo(
    () =>
      report ? [...[...report.items].reverse(), ...[...report.interestPayments].reverse()] : [],
    [report],
  );
  const getGroupTitle = useCallback(
    (item) => t(isDisposal(item) ? 'tax.disposals' : 'tax.interestIncome'),
    [t],
  );

  const yearOptions = years.map(({ financialYear: value }) => ({
    value,
    label: t('activity.statements.year', getCalendarYears(value)),
  }));
  const header = (
    <>
      <ChipGroup
        isScrollable
        label={t('tax.financialYear')}
        options={yearOptions}
        value={financialYear}
        onSelect={setFinancialYear}
      />
      {items.length > 0 ? (
        <>
          <TaxSummaryCard report={report} isCurrent={isCurrent} />
          <Footnote>{t('tax.disclaimer')}</Footnote>
          <TaxExports report={report} />
        </>
      ) : null}
    </>
  );

  return (
    <ListScreen
      title={t('tax.title')}
      query={query}
      items={items}
      renderItem={renderItem}
      getGroupTitle={getGroupTitle}
      header={header}
      emptyState={
        <View className="grow">
          <TaxEmptyState />
          <TaxExports report={report} />
        </View>
      }
      skeleton={<TaxSkeleton />}
    />
  );
}

export function TaxReportScreen() {
  const { t } = useTranslation();
  const yearsQuery = useListStatementsQuery();
  const years = yearsQuery.currentData?.items ?? [];
  if (years.length > 0) return <YearReport years={years} />;

  return (
    <Screen title={t('tax.title')} refreshQuery={yearsQuery}>
      <QueryState query={yearsQuery} skeleton={<TaxSkeleton />}>
        {() => <TaxEmptyState />}
      </QueryState>
    </Screen>
  );
}
