import { createSlice } from '@reduxjs/toolkit';

/** The IDs of the sheets that are open or waiting to open, oldest first. */
export const sheetQueueSlice = createSlice({
  name: 'sheetQueue',
  initialState: [],
  reducers: {
    sheetEnqueued: (ids, { payload: sheetId }) => [...ids, sheetId],
    sheetDequeued: (ids, { payload: sheetId }) => ids.filter((id) => id !== sheetId),
  },
  selectors: { selectIsFirstSheet: (ids, sheetId) => ids[0] === sheetId },
});

export const { sheetEnqueued, sheetDequeued } = sheetQueueSlice.actions;
export const { selectIsFirstSheet } = sheetQueueSlice.selectors;
