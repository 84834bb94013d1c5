import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, isNewAccount: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: { token, user, isNewAccount = false } }) => ({
      token,
      user,
      isNewAccount,
    }),
    sessionEnded: () => initialState,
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
  },
});

export const { sessionStarted, sessionEnded, userReceived } = sessionSlice.actions;
export const { selectToken, selectUser, selectIsSignedIn, selectIsNewAccount } =
  sessionSlice.selectors;
