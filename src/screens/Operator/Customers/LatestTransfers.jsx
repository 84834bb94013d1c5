import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListRow } from '../../../components/rows/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { TextButton } from '../../../components/buttons/TextButton';
import { CustomerTransferRow } from '../Transfers/TransferRows';

export function LatestTransfers({ customerId, page: { items, nextCursor } }) {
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
          <CustomerTransferRow
            key={transfer.id}
            transfer={transfer}
            isReceived={transfer.toUserId === customerId}
          />
        ))}
        {items.length === 0 ? (
          <ListRow
            leading={<IconCircle icon="paper-plane-outline" />}
            title={t('operator.transfers.empty.customer.title')}
            subtitle={t('operator.transfers.empty.customer.message')}
          />
        ) : null}
      </Card>
    </>
  );
}
