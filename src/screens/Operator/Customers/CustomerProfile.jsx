import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { useFormatters } from '../../../hooks/useFormatters';
import { groupDigits } from '../../../utils/groupDigits';
import { ACCOUNT_STATUS_BADGES, listAccountStatuses } from '../accountStatuses';
import { getCustomerName } from '../getCustomerName';
import { ProfileHeader } from '../ProfileHeader';

/** @param {{ customer: import('../../../services/operatorApi').Customer }} props */
export function CustomerProfile({ customer: { user, closedAt, remainingLimitAud } }) {
  const { t } = useTranslation();
  const { formatAud, formatDate } = useFormatters();

  return (
    <>
      <ProfileHeader name={getCustomerName(user)} caption={user.email}>
        {listAccountStatuses({ ...user, closedAt }).map((status) => (
          <StatusBadge
            key={status}
            {...ACCOUNT_STATUS_BADGES[status]}
            label={t(`operator.accountStatuses.${status}`)}
          />
        ))}
        {user.role === 'operator' ? (
          <StatusBadge tone="positive" icon="briefcase" label={t('operator.customer.staff')} />
        ) : null}
      </ProfileHeader>
      <Notice
        tone="negative"
        title={t('operator.kyc.rejectReason')}
        message={user.kycRejectReason}
      />
      <Card padding="detailRows">
        <DetailRow label={t('operator.customer.handle')} value={`@${user.handle}`} />
        <DetailRow label={t('operator.customer.walletId')} value={groupDigits(user.walletId)} />
        <DetailRow label={t('common.language')} value={LANGUAGE_NAMES[user.language]} />
        <DetailRow label={t('operator.customer.createdAt')} value={formatDate(user.createdAt)} />
        {closedAt ? (
          <DetailRow label={t('operator.customer.closedAt')} value={formatDate(closedAt)} />
        ) : (
          <DetailRow
            label={t('operator.customer.remainingLimit')}
            value={formatAud(remainingLimitAud)}
          />
        )}
      </Card>
    </>
  );
}
