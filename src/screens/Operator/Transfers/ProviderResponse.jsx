import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSubmit } from '../../../hooks/useSubmit';
import { useRecheckTransferMutation } from '../../../services/operatorApi';
import { showSuccessToast } from '../../../utils/toasts';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

function RecheckButton({ transferId }) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason();
  const [recheckTransfer] = useRecheckTransferMutation();
  const { submit, isSubmitting, errorMessage } = useSubmit();

  function showResult({ status, providerResponse }) {
    const context = providerResponse?.status ?? 'unsent';
    showSuccessToast(t(`operator.transfers.recheck.${status}`, { context }));
  }

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <Button
        isCompact
        variant="muted"
        icon="sync"
        label={t('operator.transfers.recheck.action')}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={() => submit(() => recheckTransfer({ id: transferId }), { onSuccess: showResult })}
        className="mt-2"
      />
    </>
  );
}

/** Shows what the payout provider last said about `transfer`, and asks again while it is processing. */
export function ProviderResponse({ transfer: { id, status, providerResponse: response } }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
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
        {status === 'processing' ? <RecheckButton transferId={id} /> : null}
      </Card>
    </>
  );
}
