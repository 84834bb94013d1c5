import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/buttons/Button';
import { ConnectionBanner } from '../components/feedback/ConnectionBanner';
import { Sheet } from '../components/sheets/Sheet';
import { Spinner } from '../components/feedback/Spinner';
import { Text } from '../components/text/Text';
import { moneyActionStatusChanged, selectMoneyAction } from '../features/moneyActionSlice';
import { cancelMoneyAction, checkMoneyAction, retryMoneyAction } from '../services/moneyActions';
import { getErrorMessage } from '../utils/getErrorMessage';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

const CHECK_INTERVAL_MS = 3000;

// The thunk that each status repeats until the outcome is known.
const POLLED_THUNKS = {
  checking: checkMoneyAction,
  notReceived: checkMoneyAction,
  cancelling: cancelMoneyAction,
};

/** Blocks the app while the outcome of a money action is unknown, and resolves that outcome. */
export function MoneyActionSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { request, status, refusal } = useSelector(selectMoneyAction);
  const [requestAtMount] = useState(request);

  const isCancelledByUser = status === 'cancelling' && !refusal;
  const createPolledThunk = POLLED_THUNKS[status];

  async function resolveOutcome(thunk) {
    const outcome = await dispatch(thunk);
    if (!outcome) return;
    if (isCancelledByUser) {
      showSuccessToast(t(`shell.moneyAction.${outcome.data ? 'notCancelled' : 'cancelled'}`));
    } else if (request === requestAtMount) {
      // After a restart or a recreated activity, the screen that would show the outcome is gone.
      if (outcome.error) showErrorToast(getErrorMessage(t, outcome.error));
      else showSuccessToast(t(`shell.moneyAction.${request.kind}.confirmed`));
    }
  }

  const pollOutcome = useEffectEvent((createThunk) => resolveOutcome(createThunk()));

  useEffect(() => {
    if (!createPolledThunk) return undefined;
    pollOutcome(createPolledThunk);
    const intervalId = setInterval(() => pollOutcome(createPolledThunk), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [createPolledThunk]);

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
          onPress={() => dispatch(moneyActionStatusChanged('cancelling'))}
        />
      </Sheet>
    );
  }

  const activity = isCancelledByUser ? 'cancelling' : 'checking';
  return (
    <Sheet isVisible title={t(`shell.moneyAction.${request.kind}.${activity}`)}>
      <Text color="textSecondary">{t(`shell.moneyAction.${activity}Message`)}</Text>
      <ConnectionBanner />
      <View className="py-6">
        <Spinner size="large" />
      </View>
    </Sheet>
  );
}
