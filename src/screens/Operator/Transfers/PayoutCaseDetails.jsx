import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ProviderResponse } from './ProviderResponse';
import { CustomerTransferRow } from './TransferRows';

export function PayoutCaseDetails({ staffCase: { subject: transfer } }) {
  const { t } = useTranslation();
  return (
    <>
      <ProviderResponse transfer={transfer} />
      <SectionHeader title={t('operator.search.transfer', { reference: transfer.reference })} />
      <Card padding="listRows">
        <CustomerTransferRow transfer={transfer} />
      </Card>
    </>
  );
}
