import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { SentTransferRow } from './TransferRows';

function LatestTransfers({ customerId, page: { items, nextCursor } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('operator.customer.transfers')}>
        {nextCursor ? (
          <TextButton
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('OperatorCustomerTransfers', { customerId })}
          />
        ) : null}
      </SectionHeader>
      <Card padding="listRows">
        {items.map((transfer) => (
          <SentTransferRow key={transfer.id} transfer={transfer} />
        ))}
        {items.length === 0 ? (
          <ListRow
            leading={<IconCircle icon="paper-plane-outline" />}
            title={t('operator.transfers.empty.sent.title')}
            subtitle={t('operator.transfers.empty.sent.message')}
          />
        ) : null}
      </Card>
    </>
  );
}

/** The customer's latest transfers, and links to their verification and audit entries. */
export function CustomerRecords({ customer: { user, kycSubmissionId }, transferPage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <LatestTransfers customerId={user.id} page={transferPage} />
      <SectionHeader title={t('operator.customer.records')} />
      <Card padding="listRows">
        {kycSubmissionId ? (
          <ListRow
            hasChevron
            leading={<IconCircle icon="id-card-outline" />}
            title={t('operator.customer.identity.title')}
            subtitle={t('operator.customer.identity.caption')}
            onPress={() =>
              navigation.navigate('OperatorKycReview', { submissionId: kycSubmissionId })
            }
          />
        ) : null}
        <ListRow
          hasChevron
          leading={<IconCircle icon="reader-outline" />}
          title={t('operator.customer.auditLog.title')}
          subtitle={t('operator.customer.auditLog.caption')}
          onPress={() => navigation.navigate('OperatorAuditLog', { customerId: user.id })}
        />
      </Card>
    </>
  );
}
