import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { submitMoneyAction } from '../services/moneyActions';
import { useAuthentication } from './useAuthentication';
import { useCurrentUser } from './useCurrentUser';
import { useSubmit } from './useSubmit';

const AUTHENTICATION_OUTCOMES = {
  cancelled: {},
  failed: { error: { code: 'device_authentication_failed' } },
  noPasscode: { error: { code: 'device_passcode_not_set' } },
};

/** Returns the reason that all money actions are disabled, or null. */
export function useMoneyDisabledReason({ isFrozenAllowed = false } = {}) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { isFrozen } = useCurrentUser();

  if (!isOnline) return t('common.offline');
  return isFrozen && !isFrozenAllowed ? t('errors.account_frozen') : null;
}

/**
 * useSubmit for moving money. `submit(request, options)` takes a MoneyRequest, and resolves when its
 * outcome is known. With `options.promptMessage`, the user first passes the biometric or passcode
 * check.
 */
export function useMoneyAction({ isFrozenAllowed } = {}) {
  const dispatch = useDispatch();
  const authenticate = useAuthentication();
  const disabledReason = useMoneyDisabledReason({ isFrozenAllowed });
  const submission = useSubmit();

  async function sendRequest(request, promptMessage) {
    const authentication = promptMessage ? await authenticate(promptMessage) : 'succeeded';
    if (authentication !== 'succeeded') return AUTHENTICATION_OUTCOMES[authentication];
    return dispatch(submitMoneyAction(request));
  }

  const submit = (request, { promptMessage, ...options } = {}) =>
    submission.submit(() => sendRequest(request, promptMessage), options);

  return { ...submission, submit, disabledReason };
}
