import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Notice } from '../../../components/feedback/Notice';
import { useRecheckTransferMutation } from '../../../services/operatorApi';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { showSuccessToast } from '../../../utils/toasts';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

/** Reads the payout status of a processing transfer from the provider, and reports the answer. */
export function RecheckButton({ transferId }) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason();
  const [recheckTransfer, { error, isLoading }] = useRecheckTransferMutation();

  async function recheckPayout() {
    const { data: transfer } = await recheckTransfer({ id: transferId });
    if (transfer) showSuccessToast(t(`operator.transfers.recheck.${transfer.status}`));
  }

  return (
    <>
      <Notice tone="negative" message={error ? getErrorMessage(t, error) : null} />
      <FooterHint message={disabledReason} />
      <Button
        icon="sync"
        label={t('operator.transfers.recheck.action')}
        isDisabled={disabledReason !== null}
        isLoading={isLoading}
        onPress={recheckPayout}
      />
    </>
  );
}
