import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from './getCustomerName';
import { isOpenStatus } from './transferStatuses';

function TransferRow({ transfer: { id, recipient, sendAud }, name, ...rowProps }) {
  const navigation = useNavigation();
  const { formatAud } = useFormatters();

  return (
    <ListRow
      leading={<Avatar name={name} countryCode={recipient.countryCode} />}
      title={name}
      value={formatAud(sendAud)}
      onPress={() => navigation.navigate('OperatorTransfer', { transferId: id })}
      {...rowProps}
    />
  );
}

/** A transfer in a queue: its sender, what it is waiting for, and for how long. */
export function QueuedTransferRow({ transfer }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { status, customer, recipient, flagReason, ageSeconds } = transfer;
  const cause =
    status === 'flagged'
      ? t(`operator.flags.${flagReason}.title`)
      : (recipient.providerName ?? t(`common.payoutMethods.${recipient.method}`));

  return (
    <TransferRow
      transfer={transfer}
      name={getCustomerName(customer)}
      subtitle={cause}
      valueCaption={formatDuration(ageSeconds)}
      valueCaptionColor="warning"
    />
  );
}

/** A transfer of a known sender: its recipient, status and time. */
export function SentTransferRow({ transfer }) {
  const { t } = useTranslation();
  const { formatShortTimestamp } = useFormatters();
  const { status, recipient, createdAt } = transfer;

  return (
    <TransferRow
      transfer={transfer}
      name={recipient.name}
      subtitle={t(`operator.transferStatuses.${status}`)}
      subtitleColor={isOpenStatus(status) ? 'warning' : 'textSecondary'}
      valueCaption={formatShortTimestamp(createdAt)}
    />
  );
}
