import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from './sessionSlice';

const initialState = {
  // A null language follows the phone's language.
  language: null,
  // `unsaved` until the account has the user's choice; `inherited` once that user has signed out.
  languageStatus: null,
  // `light` or `dark`; null follows the phone's theme.
  colorScheme: null,
  isAppLockEnabled: true,
  isBalanceHidden: false,
  areFirstStepsHidden: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
    languageChosen: (state, { payload: language }) => ({
      ...state,
      language,
      languageStatus: 'unsaved',
    }),
    languageSaved(state, { payload: language }) {
      if (state.language === language) state.languageStatus = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, ({ language, colorScheme }) => ({
      ...initialState,
      colorScheme,
      language,
      languageStatus: language && 'inherited',
    }));
    builder.addCase(sessionStarted, (state, { payload: { user } }) =>
      state.languageStatus === 'inherited'
        ? { ...state, language: user.language, languageStatus: null }
        : state,
    );
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectUnsavedLanguage: (state) => (state.languageStatus === 'unsaved' ? state.language : null),
    // Stored preferences replace the initial state whole, and those of format 1 lack these two.
    selectColorScheme: (state) => state.colorScheme ?? null,
    selectAreFirstStepsHidden: (state) => state.areFirstStepsHidden ?? false,
    selectIsAppLockEnabled: (state) => state.isAppLockEnabled,
    selectIsBalanceHidden: (state) => state.isBalanceHidden,
  },
});

export const { preferencesChanged, languageChosen, languageSaved } = preferencesSlice.actions;
export const {
  selectLanguage,
  selectUnsavedLanguage,
  selectColorScheme,
  selectAreFirstStepsHidden,
  selectIsAppLockEnabled,
  selectIsBalanceHidden,
} = preferencesSlice.selectors;
