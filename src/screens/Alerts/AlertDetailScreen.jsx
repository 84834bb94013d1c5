import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { AlertIcon } from '../../components/rows/AlertRow';
import { DetailRow } from '../../components/rows/DetailRow';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { getAssetName } from '../../constants/currencies';
import { useAlertFormatters } from '../../hooks/useAlertFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePriceFreshness, usePricePolling } from '../../hooks/usePrices';
import { useDeleteAlertMutation, useGetAlertQuery } from '../../services/alertsApi';
import { useGetRatesQuery } from '../../services/estimatesApi';

/** Returns the rate or price that `alert` watches, or nothing while it is not current. */
function useCurrentLevel({ countryCode, currency }) {
  const { currentData: rates } = useGetRatesQuery(countryCode ?? skipToken);
  usePricePolling();
  const price = usePrice(currency);
  const { isStale } = usePriceFreshness([currency]);
  if (countryCode) return rates?.rate;
  return isStale ? null : price?.aud;
}

function AlertSummary({ alert }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatLevel, formatSubject } = useAlertFormatters(alert);
  const level = useCurrentLevel(alert);
  const { target, direction, firedAt, createdAt } = alert;

  return (
    <>
      <DetailHeader
        icon={<AlertIcon alert={alert} size={64} />}
        amount={formatLevel(target)}
        caption={formatSubject()}
        badge={
          <StatusBadge
            tone={firedAt ? 'positive' : 'warning'}
            label={t(firedAt ? 'alerts.detail.reached' : `alerts.detail.waiting.${direction}`)}
          />
        }
      />
      <Card padding="detailRows">
        {level ? <DetailRow label={t('alerts.detail.now')} value={formatLevel(level)} /> : null}
        {firedAt ? (
          <DetailRow label={t('alerts.detail.reached')} value={formatDateTime(firedAt)} />
        ) : null}
        <DetailRow label={t('alerts.detail.created')} value={formatDateTime(createdAt)} />
      </Card>
    </>
  );
}

function NextStepButton({ alert: { countryCode, currency } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [labelKey, route] = countryCode
    ? ['rates.send', ['Recipients']]
    : ['trade.detail.viewAsset', ['AssetDetail', { asset: currency }]];
  return (
    <Button
      label={t(labelKey, { asset: currency, assetName: getAssetName(currency) })}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

export function AlertDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const query = useGetAlertQuery(alertId);
  const [deleteAlert] = useDeleteAlertMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const alert = query.currentData;

  return (
    <Screen
      title={t('alerts.detail.title')}
      headerAction={
        alert?.firedAt === null ? (
          <IconButton
            icon="trash-outline"
            label={t('alerts.deletion.action')}
            onPress={() => setIsDeleting(true)}
          />
        ) : null
      }
      refreshQuery={query}
      footer={alert ? <NextStepButton alert={alert} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <AlertSummary alert={alert} />}
      </QueryState>
      <DecisionSheet
        isDestructive
        isVisible={isDeleting}
        textKey="alerts.deletion"
        onSubmit={() => deleteAlert(alertId)}
        findResult={() => deleteAlert(alertId)}
        onSuccess={navigation.goBack}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
