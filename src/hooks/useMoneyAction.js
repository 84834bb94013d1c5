import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { submitMoneyAction } from '../services/moneyActions';
import { useCurrentUser } from './useCurrentUser';
import { useDeviceServices } from './useDeviceServices';

const AUTHENTICATION_OUTCOMES = {
  cancelled: {},
  failed: { error: { code: 'device_authentication_failed' } },
  noPasscode: { error: { code: 'device_passcode_not_set' } },
};

/** Returns the reason that all money actions are disabled, or null. */
export function useMoneyDisabledReason() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { isFrozen } = useCurrentUser();

  if (!isOnline) return t('common.offline');
  return isFrozen ? t('errors.account_frozen') : null;
}

/**
 * Provides `submit(request, { promptMessage })`, the only way for a screen to move money. With a
 * `promptMessage`, the user first passes the biometric or passcode check. It resolves to a
 * MoneyOutcome: `{ data }`, `{ error }`, or `{}` for a cancellation or a repeated tap.
 */
export function useMoneyAction() {
  const dispatch = useDispatch();
  const { authenticate } = useDeviceServices();
  const disabledReason = useMoneyDisabledReason();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the state update has disabled the button.
  const isSubmittingRef = useRef(false);

  async function submit(request, { promptMessage } = {}) {
    if (isSubmittingRef.current) return {};
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      const authentication = promptMessage ? await authenticate({ promptMessage }) : 'succeeded';
      if (authentication !== 'succeeded') return AUTHENTICATION_OUTCOMES[authentication];
      return await dispatch(submitMoneyAction(request));
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, disabledReason };
}
