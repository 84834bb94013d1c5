import { createSlice } from '@reduxjs/toolkit';

/** `isOnline` is true while the API is reachable, according to NetInfo or the latest request. */
export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
