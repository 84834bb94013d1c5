import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, isNewAccount: false, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: { token, user, isNewAccount = false } }) => ({
      ...initialState,
      token,
      user,
      isNewAccount,
    }),
    // A sign-out has no `endReason`.
    sessionEnded: (_state, { payload: endReason = null }) => ({ ...initialState, endReason }),
    // Assigning field by field keeps the reference, and so avoids a re-render, if nothing changed.
    userReceived(state, { payload: user }) {
      if (state.user?.id === user.id) Object.assign(state.user, user);
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsNewAccount: (state) => state.isNewAccount,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded, userReceived } = sessionSlice.actions;
export const {
  selectToken,
  selectUser,
  selectIsSignedIn,
  selectIsNewAccount,
  selectSessionEndReason,
} = sessionSlice.selectors;
