import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildVaultMoveRequest } from '../../services/vaultApi';
import { getErrorMessage } from '../../utils/getErrorMessage';

function getAmountRestriction(t, { direction, asset, hasBalance, isEmpty, isInsufficient }) {
  if (isInsufficient) return t('common.insufficientBalance');
  if (!hasBalance) return t(`vault.${direction}.emptyBalance`, { asset });
  return isEmpty ? t('vault.form.amountRequired') : null;
}

export function VaultMoveFooter({ form }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, disabledReason: moneyDisabledReason } = useMoneyAction();
  const customerDisabledReason = useCustomerDisabledReason();
  const [failure, setFailure] = useState(null);
  const { direction, asset, move, isZeroRate } = form;

  // A customer who joins the staff can still withdraw.
  const accountRestriction = direction === 'deposit' ? customerDisabledReason : moneyDisabledReason;
  const disabledReason = accountRestriction ?? getAmountRestriction(t, form);

  function submitMove() {
    setFailure(null);
    submit(buildVaultMoveRequest(move), {
      navigate: (completedMove) =>
        showResult('VaultMoveResult', { move: completedMove, isZeroRate }),
      onError: (error) => setFailure({ move, message: getErrorMessage(t, error) }),
    });
  }

  return (
    <>
      <Notice tone="negative" message={failure?.move === move ? failure.message : null} />
      <FooterHint message={disabledReason} />
      <Button
        label={t(`vault.${direction}.submit`, { asset })}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={submitMove}
      />
    </>
  );
}
