import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListRow } from '../../../components/rows/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';

/** Links to the customer's verification, cases and audit entries. */
export function CustomerRecords({ customer: { user, kycSubmissionId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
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
          leading={<IconCircle icon="folder-open-outline" />}
          title={t('cases.title')}
          subtitle={t('cases.caption')}
          onPress={() => navigation.navigate('OperatorCustomerCases', { customerId: user.id })}
        />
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
