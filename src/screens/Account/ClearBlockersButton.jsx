import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { CLOSURE_REQUEST_BUILDERS } from '../../services/closureApi';
import { BlockerList } from './BlockerList';

/** Asks for consent, then submits the request that `action` names in CLOSURE_REQUEST_BUILDERS. */
export function ClearBlockersButton({ action, blockers, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submit, isSubmitting, errorMessage, disabledReason } = useMoneyAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`account.actions.${action}.label`);

  function submitRequest() {
    setIsSheetVisible(false);
    submit(CLOSURE_REQUEST_BUILDERS[action](blockers), {
      promptMessage: label,
      navigate: () => navigation.navigate('ClosureStepResult', { action }),
    });
  }

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={disabledReason} />
      <Button
        isCompact
        variant={variant}
        label={label}
        isDisabled={Boolean(disabledReason)}
        isLoading={isSubmitting}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible && !disabledReason}
        isDestructive={action === 'forfeit'}
        title={t(`account.actions.${action}.question`)}
        message={t(`account.actions.${action}.consequence`)}
        confirmLabel={t(`account.actions.${action}.confirm`)}
        onConfirm={submitRequest}
        onClose={() => setIsSheetVisible(false)}
      >
        <BlockerList isConfirming blockers={blockers} />
      </ConfirmSheet>
    </>
  );
}
