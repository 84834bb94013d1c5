import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { OptionRow } from '../../../components/rows/OptionRow';
import { useListSchedulesQuery } from '../../../services/schedulesApi';
import { getQuoteParams } from './TransferActions';

/** Offers to repeat `transfer` every fortnight, unless its recipient already has a schedule. */
export function RepeatOfferCard({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: schedules } = useListSchedulesQuery();
  const quoteParams = getQuoteParams(transfer);
  const isSameRecipient = ({ recipientId, recipient }) =>
    recipientId === transfer.recipientId && recipient?.handle === transfer.recipient.handle;
  if (!quoteParams || !schedules || schedules.some(isSameRecipient)) return null;

  return (
    <Card padding="listRows">
      <OptionRow
        icon="repeat"
        title={t('schedules.offer.title')}
        subtitle={t('schedules.offer.hint')}
        onPress={() => navigation.navigate('SendQuote', { ...quoteParams, scheduleLeadDays: 14 })}
      />
    </Card>
  );
}
