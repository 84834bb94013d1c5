import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

// The store outlives the components, which remount when Android recreates the activity.
const initialState = { isLocked: false, backgroundedAtMs: null };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLocked: () => ({ ...initialState, isLocked: true }),
    appUnlocked: () => initialState,
    appBackgrounded(state, { payload: nowMs }) {
      state.backgroundedAtMs ??= nowMs;
    },
    appForegrounded(state, { payload: nowMs }) {
      const elapsedMs = nowMs - (state.backgroundedAtMs ?? nowMs);
      // A negative duration means that the clock was set back, which must not avoid the lock.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) state.isLocked = true;
      state.backgroundedAtMs = null;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectIsLocked: (state) => state.isLocked },
});

export const { appLocked, appUnlocked, appBackgrounded, appForegrounded } = appLockSlice.actions;
export const { selectIsLocked } = appLockSlice.selectors;
