import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { ScheduleIcon } from '../../components/schedules/ScheduleRow';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { useScheduleFormatters } from '../../hooks/useScheduleFormatters';
import { useGetEstimateQuery } from '../../services/estimatesApi';
import { useDeleteScheduleMutation, useGetScheduleQuery } from '../../services/schedulesApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { getFixedAmount } from '../../utils/schedules';
import { OccurrenceList } from './OccurrenceList';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleTerms } from './ScheduleTerms';

const STATUS_TONES = { active: 'positive', paused: 'warning' };
const EXPLAINED_REASONS = ['recipient_changed', 'recipient_deleted'];

/** Offers a top-up while the wallet would not cover the next occurrence at today's rate. */
function ShortfallNotice({ schedule: { sendAud, amountAud, receiveAmount, recipient } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: balances } = useGetAvailableBalancesQuery();
  const { currentData: estimate } = useGetEstimateQuery(
    { countryCode: recipient?.countryCode, receiveAmount },
    { skip: !receiveAmount },
  );
  const costAud = sendAud ?? amountAud ?? estimate?.sendAud;
  if (!balances || !costAud || new Big(costAud).lte(balances.AUD)) return null;

  const shortfallAud = new Big(costAud).minus(balances.AUD).toFixed(2);
  return (
    <Notice
      icon="wallet-outline"
      title={t('schedules.detail.shortTitle')}
      message={t('schedules.detail.shortMessage')}
      onPress={() => navigation.navigate('FundWallet', { amountAud: shortfallAud })}
    />
  );
}

function ScheduleSummary({ schedule }) {
  const { t } = useTranslation();
  const { formatAmount, formatScheduleName } = useScheduleFormatters();
  const { status, statusReason } = schedule;

  return (
    <>
      <DetailHeader
        icon={<ScheduleIcon schedule={schedule} size={64} variant="surface" />}
        amount={formatAmount(...getFixedAmount(schedule))}
        caption={formatScheduleName(schedule)}
        badge={
          <StatusBadge tone={STATUS_TONES[status]} label={t(`schedules.statuses.${status}`)} />
        }
      />
      {EXPLAINED_REASONS.includes(statusReason) ? (
        <Notice message={t(`schedules.statusReasons.${statusReason}`)} />
      ) : null}
      {status === 'active' ? <ShortfallNotice schedule={schedule} /> : null}
      <ScheduleTerms schedule={schedule} />
      <OccurrenceList schedule={schedule} />
    </>
  );
}

export function ScheduleDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scheduleId } = route.params;
  const query = useGetScheduleQuery(scheduleId);
  const [deleteSchedule] = useDeleteScheduleMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const schedule = query.currentData;
  const isOpen = schedule?.status === 'active' || schedule?.status === 'paused';

  return (
    <Screen
      title={t('schedules.detail.title')}
      headerAction={
        isOpen ? (
          <IconButton
            icon="trash-outline"
            label={t('schedules.deletion.action')}
            onPress={() => setIsDeleting(true)}
          />
        ) : null
      }
      refreshQuery={query}
      footer={isOpen ? <ScheduleActions schedule={schedule} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <ScheduleSummary schedule={schedule} />}
      </QueryState>
      <DecisionSheet
        isDestructive
        isVisible={isDeleting}
        textKey="schedules.deletion"
        onSubmit={() => deleteSchedule(scheduleId)}
        findResult={() => deleteSchedule(scheduleId)}
        onSuccess={navigation.goBack}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
