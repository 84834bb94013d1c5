import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  selectIsRouteSubmitting,
  selectSubmitterId,
  submissionEnded,
  submissionStarted,
} from '../features/submissionsSlice';
import { getErrorMessage } from '../utils/getErrorMessage';
import { isResponseLost } from '../utils/lostResponses';

/**
 * @typedef {{ data?: object | null, error?: object }} Outcome Empty if nothing was done.
 *
 * @typedef {object} SubmitOptions
 * @property {(data: object) => void} [onSuccess] Must not navigate.
 * @property {(data: object) => void} [navigate] Runs after a success, once the screen is focused.
 * @property {(error: object) => void} [onError]
 * @property {() => Promise<Outcome | null>} [findResult] After a lost response, resolves to an
 *   outcome with `data` if the request took effect. An idempotent request can be its own
 *   `findResult`.
 */

export function useIsScreenSubmitting() {
  const { key } = useRoute();
  return useSelector((state) => selectIsRouteSubmitting(state, key));
}

/** Provides `runLocked(task)`, which keeps the screen open and runs one task per screen at a time. */
function useScreenLock() {
  const store = useStore();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const submitterId = useId();
  const isHeld = useSelector((state) => selectSubmitterId(state, routeKey) === submitterId);
  // A second tap, or the navigation after a success, can precede the next render.
  const isScreenLocked = () => selectIsRouteSubmitting(store.getState(), routeKey);

  usePreventRemove(isHeld, ({ data: { action } }) => {
    if (!isScreenLocked()) navigation.dispatch(action);
  });

  async function runLocked(task) {
    if (isScreenLocked() || !navigation.isFocused()) return {};
    store.dispatch(submissionStarted({ routeKey, submitterId }));
    try {
      return await task();
    } finally {
      store.dispatch(submissionEnded(routeKey));
    }
  }

  return { runLocked, isHeld };
}

/** Defers `callback` while a tapped notification or a link has opened another screen. */
export function runWhenFocused(navigation, callback) {
  if (navigation.isFocused()) {
    callback();
    return;
  }
  const unsubscribe = navigation.addListener('focus', () => {
    unsubscribe();
    callback();
  });
}

const isSuccess = (outcome) => outcome?.data !== undefined && !outcome.error;

/**
 * Provides `submit(sendRequest, options)`, the only way for a screen to send a change. Back and a
 * second submit do nothing until `sendRequest()` has resolved to an Outcome.
 */
export function useSubmit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runLocked, isHeld } = useScreenLock();
  const [error, setError] = useState(null);
  const hasLostResponseRef = useRef(false);

  // A repeated request can be refused because the one whose response was lost took effect.
  async function resolveOutcome(sendRequest, findResult) {
    setError(null);
    const outcome = await sendRequest();
    if (outcome.error && isResponseLost(outcome.error)) hasLostResponseRef.current = true;
    if (!outcome.error || !hasLostResponseRef.current || !navigation.isFocused()) return outcome;
    const result = await findResult?.();
    return isSuccess(result) ? result : outcome;
  }

  /** @param {SubmitOptions} [options] */
  async function submit(sendRequest, { onSuccess, navigate, onError, findResult } = {}) {
    const outcome = await runLocked(() => resolveOutcome(sendRequest, findResult));
    if (outcome.error) {
      setError(outcome.error);
      onError?.(outcome.error);
    } else if (isSuccess(outcome)) {
      hasLostResponseRef.current = false;
      onSuccess?.(outcome.data);
      if (navigate) runWhenFocused(navigation, () => navigate(outcome.data));
    }
    return outcome;
  }

  return {
    submit,
    isSubmitting: isHeld,
    error,
    errorMessage: error && getErrorMessage(t, error),
    clearError: () => setError(null),
  };
}
