import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/buttons/Button';
import { ConnectionBanner } from '../components/feedback/ConnectionBanner';
import { Sheet } from '../components/sheets/Sheet';
import { Spinner } from '../components/feedback/Spinner';
import { Text } from '../components/text/Text';
import { selectMoneyAction } from '../features/moneyActionSlice';
import { cancelMoneyAction, checkMoneyAction, retryMoneyAction } from '../services/moneyActions';
import { getErrorMessage } from '../utils/getErrorMessage';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

const CHECK_INTERVAL_MS = 3000;

/** Blocks the app while the outcome of a money action is unknown, and resolves that outcome. */
export function MoneyActionSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { request, status, isRestored } = useSelector(selectMoneyAction);

  async function resolveOutcome(thunk) {
    const outcome = await dispatch(thunk);
    // After a restart, the screen that submitted the action no longer exists to show its outcome.
    if (!outcome || !isRestored) return;
    if (outcome.error) showErrorToast(getErrorMessage(t, outcome.error));
    else showSuccessToast(t(`shell.moneyAction.${request.kind}.confirmed`));
  }

  const checkOutcome = useEffectEvent(() => resolveOutcome(checkMoneyAction()));

  useEffect(() => {
    if (status !== 'checking') return undefined;
    checkOutcome();
    const intervalId = setInterval(() => checkOutcome(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [status]);

  if (status === 'idle' || status === 'sending') return null;

  if (status === 'notReceived') {
    return (
      <Sheet isVisible title={t(`shell.moneyAction.${request.kind}.notReceived`)}>
        <Text color="textSecondary" className="mb-2">
          {t('shell.moneyAction.notReceivedMessage')}
        </Text>
        <Button label={t('common.retry')} onPress={() => resolveOutcome(retryMoneyAction())} />
        <Button
          variant="muted"
          label={t('common.cancel')}
          onPress={() => resolveOutcome(cancelMoneyAction())}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible title={t(`shell.moneyAction.${request.kind}.checking`)}>
      <Text color="textSecondary">{t('shell.moneyAction.checkingMessage')}</Text>
      <ConnectionBanner />
      <View className="py-6">
        <Spinner size="large" />
      </View>
    </Sheet>
  );
}
