import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

// A null language follows the phone's language.
const initialState = { language: null, isAppLockEnabled: true, isBalanceHidden: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, ({ language }) => ({ ...initialState, language }));
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectIsAppLockEnabled: (state) => state.isAppLockEnabled,
    selectIsBalanceHidden: (state) => state.isBalanceHidden,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectLanguage, selectIsAppLockEnabled, selectIsBalanceHidden } =
  preferencesSlice.selectors;
