import { createSlice } from '@reduxjs/toolkit';
import { moneyActionStarted } from './moneyActionSlice';
import { sessionEnded } from './sessionSlice';

const initialState = { countryCode: null, amount: null };

/**
 * What the user has entered in the calculator, until their next transfer uses it. `amount` is
 * `{ sendAud }`, or `{ receiveAmount, payoutCurrency }`, as in the params of SendQuote.
 */
export const estimateSlice = createSlice({
  name: 'estimate',
  initialState,
  reducers: {
    estimateChanged: (_state, { payload }) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
    builder.addCase(moneyActionStarted, (state, { payload: request }) =>
      request.kind === 'transfer' ? initialState : state,
    );
  },
  selectors: { selectEstimate: (state) => state },
});

export const { estimateChanged } = estimateSlice.actions;
export const { selectEstimate } = estimateSlice.selectors;
