import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/graphics/Avatar';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { describeStatus, isUnsent } from './transferStatus';

function getAmountColor(transfer) {
  if (transfer.sender) return 'positive';
  return isUnsent(transfer) ? 'textSecondary' : 'text';
}

/** `transfer` can also be a quote, which has no status. */
export function TransferHeader({ transfer }) {
  const { t } = useTranslation();
  const { formatPayout, formatCounterparty } = useTransferFormatters();
  const { sender, recipient, status } = transfer;
  const { name, countryCode } = sender ?? recipient;

  return (
    <DetailHeader
      icon={<Avatar variant="surface" size={64} name={name} countryCode={countryCode} />}
      amount={formatPayout(transfer, { isSigned: Boolean(sender) })}
      amountColor={getAmountColor(transfer)}
      caption={formatCounterparty(transfer)}
      badge={status ? <StatusBadge {...describeStatus(transfer, t)} /> : null}
    />
  );
}
