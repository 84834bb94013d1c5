import { createSlice } from '@reduxjs/toolkit';

/** The latest public configuration, kept across restarts and sign-outs. */
export const configCacheSlice = createSlice({
  name: 'configCache',
  initialState: { config: null },
  reducers: { configReceived: (_state, { payload: config }) => ({ config }) },
  selectors: { selectCachedConfig: (state) => state.config },
});

export const { configReceived } = configCacheSlice.actions;
export const { selectCachedConfig } = configCacheSlice.selectors;
