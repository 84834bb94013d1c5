import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { request: null, status: 'idle', refusal: null, settledAtMs: null };

/**
 * The one money action whose outcome is not yet known. `status` is:
 * - `sending`: the first request is in flight;
 * - `checking`: no response arrived, so the stored result is being looked up;
 * - `notReceived`: the server has no result yet. Lookups continue, and the user can retry or cancel;
 * - `retrying`: the same request is in flight again;
 * - `cancelling`: the key is being voided, after Cancel or after the `refusal` of a retry.
 */
export const moneyActionSlice = createSlice({
  name: 'moneyAction',
  initialState,
  reducers: {
    moneyActionStarted: (_state, { payload: request }) => ({
      ...initialState,
      request,
      status: 'sending',
    }),
    moneyActionRestored: (_state, { payload: request }) => ({
      ...initialState,
      request,
      status: 'checking',
    }),
    moneyActionStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    moneyActionRetryRefused(state, { payload: refusal }) {
      state.status = 'cancelling';
      state.refusal = refusal;
    },
    moneyActionSettled: {
      prepare: (outcome) => ({ payload: outcome, meta: { settledAtMs: Date.now() } }),
      reducer: (_state, { meta }) => ({ ...initialState, settledAtMs: meta.settledAtMs }),
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectMoneyAction: (state) => state },
});

export const {
  moneyActionStarted,
  moneyActionRestored,
  moneyActionStatusChanged,
  moneyActionRetryRefused,
  moneyActionSettled,
} = moneyActionSlice.actions;
export const { selectMoneyAction } = moneyActionSlice.selectors;
export const isMoneyActionEnd = isAnyOf(moneyActionSettled, sessionEnded);
