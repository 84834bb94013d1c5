import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecheckTransferMutation } from '../../../services/operatorApi';
import { RecheckButton } from '../RecheckButton';

/** Shows what the payout provider last said about `transfer`, and asks again while it is processing. */
export function ProviderResponse({ transfer: { id, status, providerResponse: response } }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const [recheckTransfer] = useRecheckTransferMutation();
  if (!response && status !== 'processing') return null;

  return (
    <>
      <SectionHeader title={t('cases.providerResponse.title')} />
      <Card className="gap-1">
        <Text variant="row">{t(`cases.providerResponse.${response?.status ?? 'none'}`)}</Text>
        {response?.detail ? <Text>{response.detail}</Text> : null}
        {response ? (
          <Text variant="caption" color="textSecondary">
            {formatRelativeDateTime(response.receivedAt)}
          </Text>
        ) : null}
        {status === 'processing' ? (
          <RecheckButton
            label={t('operator.transfers.recheck.action')}
            sendRequest={() => recheckTransfer({ id })}
            describeResult={(result) =>
              t(`operator.transfers.recheck.${result.status}`, {
                context: result.providerResponse?.status ?? 'unsent',
              })
            }
          />
        ) : null}
      </Card>
    </>
  );
}
