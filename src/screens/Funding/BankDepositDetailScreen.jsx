import { useTranslation } from 'react-i18next';
import { SupportButton } from '../../components/buttons/SupportButton';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetBankDepositQuery } from '../../services/bankDepositsApi';
import { ReportProblemLink } from '../../components/help/ReportProblemLink';

const STATUS_TONES = { credited: 'positive', reversed: 'negative' };

function BankDepositDetail({ deposit }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { status, amountAud, payerName, reference, creditedAt, reversedAt } = deposit;
  const tone = STATUS_TONES[status];

  return (
    <>
      <DetailHeader
        icon={<IconCircle icon="business-outline" tone={tone} size={64} />}
        amount={formatAud(amountAud)}
        caption={t('deposits.detail.caption')}
        badge={<StatusBadge tone={tone} label={t(`deposits.detail.statuses.${status}`)} />}
      />
      {reversedAt ? <Notice message={t('deposits.detail.reversal')} /> : null}
      <Card padding="detailRows">
        {payerName ? <DetailRow label={t('deposits.payer')} value={payerName} /> : null}
        <DateTimeRow label={t('deposits.detail.creditedAt')} timestamp={creditedAt} />
        {reversedAt ? (
          <DateTimeRow label={t('deposits.detail.reversedAt')} timestamp={reversedAt} />
        ) : null}
        <DetailRow label={t('funding.fee')} value={t('funding.noFee')} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
      </Card>
      <ReportProblemLink resourceType="bank_deposit" resource={deposit} />
    </>
  );
}

export function BankDepositDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetBankDepositQuery(route.params.depositId);

  return (
    <Screen
      title={t('deposits.detail.title')}
      refreshQuery={query}
      headerAction={<SupportButton reference={query.currentData?.reference} />}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(deposit) => <BankDepositDetail deposit={deposit} />}
      </QueryState>
    </Screen>
  );
}
