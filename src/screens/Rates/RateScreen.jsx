import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { LinkCard } from '../../components/layout/LinkCard';
import { Screen } from '../../components/layout/Screen';
import { AlertList } from '../../components/rows/AlertRow';
import { CorridorSheet } from '../../components/sheets/CorridorSheet';
import { Footnote } from '../../components/text/Footnote';
import { useListAlertsQuery } from '../../services/alertsApi';
import { useListCorridorsQuery } from '../../services/corridorsApi';
import { useGetRatesQuery } from '../../services/estimatesApi';
import { RateHistory } from './RateHistory';

function RateSkeleton() {
  return (
    <>
      <Skeleton className="h-10 w-52 rounded-full" />
      <Skeleton className="h-56 rounded-card" />
      <DetailRowsSkeleton rowCount={2} />
    </>
  );
}

function ChangeCountryButton({ countryCode, onChange }) {
  const { t } = useTranslation();
  const { data: corridors } = useListCorridorsQuery();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!corridors) return null;

  return (
    <>
      <TextButton
        label={t('rates.change')}
        aria-label={t('rates.changeDestination')}
        onPress={() => setIsChoosing(true)}
      />
      <CorridorSheet
        isVisible={isChoosing}
        corridors={corridors}
        value={countryCode}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function RateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const query = useGetRatesQuery(countryCode);
  const { data: allAlerts = [] } = useListAlertsQuery();
  const alerts = allAlerts.filter(({ currency }) => currency === query.currentData?.payoutCurrency);

  return (
    <Screen
      title={t('rates.title')}
      headerAction={
        <ChangeCountryButton
          countryCode={countryCode}
          onChange={(code) => navigation.setParams({ countryCode: code })}
        />
      }
      refreshQuery={query}
      footer={<Button label={t('rates.send')} onPress={() => navigation.navigate('Recipients')} />}
    >
      <QueryState query={query} skeleton={<RateSkeleton />}>
        {(rates) => (
          <>
            <RateHistory key={countryCode} rates={rates} alerts={alerts} query={query} />
            <LinkCard
              icon="notifications-outline"
              title={t('rates.addAlert')}
              subtitle={t('rates.addAlertHint')}
              onPress={() => navigation.navigate('RateAlert', { countryCode })}
            />
            <AlertList alerts={alerts} />
            <Footnote>{t('rates.note')}</Footnote>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
