import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { request: null, status: 'idle', isRestored: false };

/**
 * The one money action whose outcome is not yet known. `status` is:
 * - `sending`: the first request is in flight;
 * - `checking`: no response arrived, so the stored result is being looked up;
 * - `notReceived`: the server has no result, and the user decides whether to retry;
 * - `resolving`: the retry, or the last lookup before a cancellation, is in flight.
 */
export const moneyActionSlice = createSlice({
  name: 'moneyAction',
  initialState,
  reducers: {
    moneyActionStarted: (_state, { payload: request }) => ({
      request,
      status: 'sending',
      isRestored: false,
    }),
    moneyActionRestored: (_state, { payload: request }) => ({
      request,
      status: 'checking',
      isRestored: true,
    }),
    moneyActionStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    moneyActionSettled: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectMoneyAction: (state) => state },
});

export const {
  moneyActionStarted,
  moneyActionRestored,
  moneyActionStatusChanged,
  moneyActionSettled,
} = moneyActionSlice.actions;
export const { selectMoneyAction } = moneyActionSlice.selectors;
export const isMoneyActionEnd = isAnyOf(moneyActionSettled, sessionEnded);
