import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenSubmitting } from '../../hooks/useSubmit';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before Back discards typed input. After a save, leave with `popTo`, `replace` or `reset`.
 * `textKey` holds the sheet's `title`, `message`, `confirm` and `cancel`.
 */
export function DiscardGuard({ isDirty, textKey = 'common.discard' }) {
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
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t(`${textKey}.cancel`)}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
