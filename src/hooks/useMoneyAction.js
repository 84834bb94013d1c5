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
 * useSubmit for a change that commits money. With `options.promptMessage`, the user first passes the
 * biometric or passcode check.
 */
export function useAuthenticatedSubmit({ isFrozenAllowed } = {}) {
  const authenticate = useAuthentication();
  const disabledReason = useMoneyDisabledReason({ isFrozenAllowed });
  const submission = useSubmit();

  async function authenticateAndSend(sendRequest, promptMessage) {
    const authentication = promptMessage ? await authenticate(promptMessage) : 'succeeded';
    return authentication === 'succeeded' ? sendRequest() : AUTHENTICATION_OUTCOMES[authentication];
  }

  const submit = (sendRequest, { promptMessage, ...options } = {}) =>
    submission.submit(() => authenticateAndSend(sendRequest, promptMessage), options);

  return { ...submission, submit, disabledReason };
}

/** `submit(request, options)` takes a MoneyRequest, and resolves when its outcome is known. */
export function useMoneyAction({ isFrozenAllowed } = {}) {
  const dispatch = useDispatch();
  const submission = useAuthenticatedSubmit({ isFrozenAllowed });
  const submit = (request, options) =>
    submission.submit(() => dispatch(submitMoneyAction(request)), options);

  return { ...submission, submit };
}
