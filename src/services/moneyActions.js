import { addListener } from '@reduxjs/toolkit';
import { MONEY_ACTION_STORAGE_KEY } from '../constants/storageKeys';
import {
  isMoneyActionEnd,
  moneyActionRetryRefused,
  moneyActionSettled,
  moneyActionStarted,
  moneyActionStatusChanged,
  selectMoneyAction,
} from '../features/moneyActionSlice';
import { isResponseLost } from '../utils/lostResponses';
import { api } from './api';
import { baseQuery } from './baseQuery';

/**
 * @typedef {object} MoneyRequest A POST that needs an idempotency key.
 * @property {'transfer' | 'funding' | 'trade' | 'request'} kind Selects the text that the user
 *   sees while the outcome is unknown.
 * @property {string} url
 * @property {object} [data]
 *
 * @typedef {{ data?: object, error?: object }} MoneyOutcome Empty if the user cancelled.
 */

/** Whether a query of the ledger is reloading data that it received before the last money action. */
export function selectIsLedgerOutdated(state) {
  const { settledAtMs } = selectMoneyAction(state);
  if (!settledAtMs) return false;
  return api.util.selectInvalidatedBy(state, ['Ledger']).some(({ endpointName, originalArgs }) => {
    const query = api.endpoints[endpointName].select(originalArgs)(state);
    return query.isLoading && query.fulfilledTimeStamp < settledAtMs;
  });
}

function settleMoneyAction(outcome) {
  return async (dispatch, _getState, { deviceServices }) => {
    // A key that remains stored is harmless: the next start looks up its result again.
    await deviceServices.secureStorage.removeItem(MONEY_ACTION_STORAGE_KEY).catch(() => {});
    dispatch(moneyActionSettled(outcome));
    dispatch(api.util.invalidateTags(['Ledger']));
    return outcome;
  };
}

/** Sends `createRequest(pendingRequest)`. Resolves to null if the status changed meanwhile. */
function sendForPendingAction(createRequest) {
  return async (dispatch, getState, extra) => {
    const moneyAction = selectMoneyAction(getState());
    if (!moneyAction.request) return null;
    const result = await baseQuery(createRequest(moneyAction.request), {
      dispatch,
      getState,
      extra,
    });
    return selectMoneyAction(getState()) === moneyAction ? result : null;
  };
}

function postMoneyAction() {
  return async (dispatch, getState) => {
    const result = await dispatch(
      sendForPendingAction(({ url, data = {}, idempotencyKey }) => ({
        method: 'POST',
        url,
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      })),
    );
    if (!result) return null;
    if (!result.error) return dispatch(settleMoneyAction(result));

    const isRetry = selectMoneyAction(getState()).status === 'retrying';
    if (isResponseLost(result.error)) dispatch(moneyActionStatusChanged('checking'));
    // The first request can still arrive and commit, so the refusal of a retry is not yet final.
    else if (isRetry) dispatch(moneyActionRetryRefused(result.error));
    else return dispatch(settleMoneyAction(result));
    return null;
  };
}

const getKeyUrl = ({ idempotencyKey }) => `/idempotency-keys/${idempotencyKey}`;

function waitForOutcome(dispatch) {
  return new Promise((resolve) => {
    const effect = (action, listener) => {
      listener.unsubscribe();
      resolve(moneyActionSettled.match(action) ? action.payload : {});
    };
    dispatch(addListener({ matcher: isMoneyActionEnd, effect }));
  });
}

/**
 * Stores `request` with a new idempotency key, then sends it once. The thunk resolves to a
 * MoneyOutcome when the outcome is known, however long that takes.
 *
 * @param {MoneyRequest} request
 */
export function submitMoneyAction(request) {
  return async (dispatch, getState, { deviceServices: { createUuid, secureStorage } }) => {
    const isPending = selectMoneyAction(getState()).status !== 'idle';
    if (isPending) return { error: { code: 'money_action_pending' } };

    const keyedRequest = { ...request, idempotencyKey: createUuid() };
    const outcome = waitForOutcome(dispatch);
    dispatch(moneyActionStarted(keyedRequest));
    await secureStorage.setItem(MONEY_ACTION_STORAGE_KEY, JSON.stringify(keyedRequest)).then(
      () => dispatch(postMoneyAction()),
      () => dispatch(moneyActionSettled({ error: { code: 'unknown' } })),
    );
    return outcome;
  };
}

/** Reads the stored result. The thunk resolves to the outcome, or to null while it is unknown. */
export function checkMoneyAction() {
  return async (dispatch) => {
    const result = await dispatch(sendForPendingAction((request) => ({ url: getKeyUrl(request) })));
    if (!result) return null;
    if (result.error) {
      dispatch(moneyActionStatusChanged(result.error.status === 404 ? 'notReceived' : 'checking'));
      return null;
    }
    return dispatch(settleMoneyAction({ data: result.data.body }));
  };
}

/** Sends the same key and body again. The thunk resolves like that of checkMoneyAction. */
export function retryMoneyAction() {
  return (dispatch) => {
    dispatch(moneyActionStatusChanged('retrying'));
    return dispatch(postMoneyAction());
  };
}

/**
 * Voids the key, unless the action has committed. The thunk resolves like that of
 * checkMoneyAction.
 */
export function cancelMoneyAction() {
  return async (dispatch, getState) => {
    const result = await dispatch(
      sendForPendingAction((request) => ({
        method: 'POST',
        url: `${getKeyUrl(request)}/cancel`,
        data: {},
      })),
    );
    if (!result || result.error) return null;
    if (result.data) return dispatch(settleMoneyAction({ data: result.data.body }));
    const { refusal } = selectMoneyAction(getState());
    return dispatch(settleMoneyAction(refusal ? { error: refusal } : {}));
  };
}
