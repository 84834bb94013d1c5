import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenSubmitting } from '../../hooks/useSubmit';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back discards typed input. After a save, leave with `popTo`, `replace` or `reset`. */
export function DiscardGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubmitting = useIsScreenSubmitting();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
