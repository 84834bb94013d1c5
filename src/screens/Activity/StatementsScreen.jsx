import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Icon } from '../../components/graphics/Icon';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { TaxReportLink } from '../../components/trading/TaxReportLink';
import { useListStatementsQuery } from '../../services/statementsApi';
import { StatementRow } from './StatementRow';

const FEATURE_KEYS = ['events', 'values', 'format'];

function SummaryCard() {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-card bg-primary p-5">
      <Text variant="heading" color="onPrimary" className="mb-1">
        {t('activity.statements.heading')}
      </Text>
      {FEATURE_KEYS.map((key) => (
        <View key={key} className="flex-row gap-2">
          <Icon name="checkmark-circle" size={18} color="onPrimary" />
          <Text color="onPrimary" className="flex-1">
            {t(`activity.statements.features.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function StatementsSkeleton() {
  return (
    <>
      <Skeleton className="h-40 rounded-card" />
      <ListSkeleton rowCount={2} />
    </>
  );
}

function StatementList({ statements }) {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard />
      <SectionHeader title={t('activity.statements.listTitle')} />
      <Card padding="listRows">
        {statements.map((statement) => (
          <StatementRow key={statement.financialYear} statement={statement} />
        ))}
      </Card>
      <TaxReportLink />
    </>
  );
}

export function StatementsScreen({ navigation }) {
  const { t } = useTranslation();
  const statementsQuery = useListStatementsQuery();

  const emptyState = (
    <EmptyState
      illustration="documents"
      title={t('activity.statements.emptyTitle')}
      message={t('activity.statements.emptyMessage')}
    >
      <Button
        isCompact
        label={t('common.fundWallet')}
        onPress={() => navigation.navigate('FundWallet')}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('activity.statements.title')} refreshQuery={statementsQuery}>
      <QueryState query={statementsQuery} skeleton={<StatementsSkeleton />}>
        {({ items }) => (items.length > 0 ? <StatementList statements={items} /> : emptyState)}
      </QueryState>
    </Screen>
  );
}
