import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { isLocked: false };

const isConsoleRefusal = (action) =>
  isRejectedWithValue(action) && action.payload.code === 'console_locked';

/** The console is locked from the server's first refusal until a second factor is verified. */
export const consoleLockSlice = createSlice({
  name: 'consoleLock',
  initialState,
  reducers: { consoleUnlocked: () => initialState },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isConsoleRefusal, () => ({ isLocked: true })),
  selectors: { selectIsConsoleLocked: (state) => state.isLocked },
});

export const { consoleUnlocked } = consoleLockSlice.actions;
export const { selectIsConsoleLocked } = consoleLockSlice.selectors;
