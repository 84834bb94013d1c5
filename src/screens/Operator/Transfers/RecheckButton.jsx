import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Notice } from '../../../components/feedback/Notice';
import { useSubmit } from '../../../hooks/useSubmit';
import { useRecheckTransferMutation } from '../../../services/operatorApi';
import { showSuccessToast } from '../../../utils/toasts';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

/** Reads the payout status of a processing transfer from the provider, and reports the answer. */
export function RecheckButton({ transferId }) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason();
  const [recheckTransfer] = useRecheckTransferMutation();
  const { submit, isSubmitting, errorMessage } = useSubmit();

  const recheckPayout = () =>
    submit(() => recheckTransfer({ id: transferId }), {
      onSuccess: ({ status }) => showSuccessToast(t(`operator.transfers.recheck.${status}`)),
    });

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        icon="sync"
        label={t('operator.transfers.recheck.action')}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={recheckPayout}
      />
    </>
  );
}
