import Big from 'big.js';
import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRowsSkeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { Footnote } from '../../../components/text/Footnote';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useDownloadReconciliationMutation,
  useGetReconciliationQuery,
} from '../../../services/reportsApi';
import { parseCalendarDate, toCalendarDate } from '../../../utils/calendarDate';
import { DateButton } from '../DateButton';
import { CurrencyReconciliation } from './CurrencyReconciliation';
import { ExportButton } from './ExportButton';

const isInUse = ({ currency, lines, closingBalance }) =>
  currency === 'AUD' || lines.length > 0 || !new Big(closingBalance).eq(0);

function DateStepper({ date, today, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const moveDate = (dayCount) =>
    onChange(toCalendarDate(addDays(parseCalendarDate(date), dayCount)));

  return (
    <View className="flex-row items-center gap-2">
      <DateButton label={formatDate(date)} value={date} maximumDate={today} onChange={onChange} />
      <IconButton
        icon="chevron-back"
        label={t('reports.reconciliation.previous')}
        onPress={() => moveDate(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('reports.reconciliation.next')}
        onPress={() => moveDate(1)}
        isDisabled={date >= today}
      />
    </View>
  );
}

function ReconciliationExport({ date }) {
  const { t } = useTranslation();
  const [downloadFile] = useDownloadReconciliationMutation();
  const { isSharing, shareDownload } = useFileSharing(t('reports.shareFailed'));

  return (
    <ExportButton
      icon="share-outline"
      label={t('reports.reconciliation.export')}
      isLoading={isSharing}
      onPress={() => shareDownload(`boab-reconciliation-${date}.csv`, downloadFile({ date }))}
    />
  );
}

/** Shows the Sydney date in the route parameter `date`, by default today. */
export function ReconciliationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGetReconciliationQuery({ date: route.params?.date });
  // `data` outlives a change of date, so the stepper stays while the next date loads.
  const today = query.data?.today;
  const date = route.params?.date ?? today;

  return (
    <Screen
      title={t('operator.links.reconciliation.title')}
      refreshQuery={query}
      footer={query.currentData ? <ReconciliationExport date={date} /> : null}
    >
      {today ? (
        <DateStepper
          date={date}
          today={today}
          onChange={(value) => navigation.setParams({ date: value })}
        />
      ) : null}
      <QueryState query={query} skeleton={<DetailRowsSkeleton rowCount={6} />}>
        {({ currencies }) => (
          <>
            {currencies.filter(isInUse).map((item) => (
              <CurrencyReconciliation
                key={item.currency}
                reconciliation={item}
                isToday={date === today}
              />
            ))}
            <Footnote>{t('reports.reconciliation.explanation')}</Footnote>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
