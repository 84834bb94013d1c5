import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { isLocked: false };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLocked: () => ({ isLocked: true }),
    appUnlocked: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectIsLocked: (state) => state.isLocked },
});

export const { appLocked, appUnlocked } = appLockSlice.actions;
export const { selectIsLocked } = appLockSlice.selectors;
