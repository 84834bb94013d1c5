import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/graphics/Avatar';
import { ListRow } from '../../../components/rows/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCustomerName } from '../getCustomerName';
import { isOpenStatus } from './transferStatuses';

export function TransferRow({ transfer: { id, recipient, sendAud }, name, ...rowProps }) {
  const navigation = useNavigation();
  const { formatAud } = useFormatters();

  return (
    <ListRow
      leading={<Avatar name={name} countryCode={recipient.countryCode} />}
      title={name}
      value={formatAud(sendAud)}
      onPress={() => navigation.push('OperatorTransfer', { transferId: id })}
      {...rowProps}
    />
  );
}

/** A transfer under review: its sender, the rule that it matched, and its waiting time. */
export function FlaggedTransferRow({ transfer }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { customer, flagReason, ageSeconds } = transfer;

  return (
    <TransferRow
      transfer={transfer}
      name={getCustomerName(customer)}
      subtitle={t(`operator.flags.${flagReason}.title`)}
      valueCaption={formatDuration(ageSeconds)}
      valueCaptionColor="warning"
    />
  );
}

/** A transfer as its sender sees it. */
export function CustomerTransferRow({ transfer }) {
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

/** A transfer that a reviewer compares with others: its other party, its status and its time. */
export function EvidenceTransferRow({ transfer, isSenderShown }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { status, customer, recipient, createdAt } = transfer;

  return (
    <TransferRow
      transfer={transfer}
      name={isSenderShown ? getCustomerName(customer) : recipient.name}
      subtitle={t(`operator.transferStatuses.${status}`)}
      valueCaption={formatRelativeDateTime(createdAt)}
    />
  );
}
