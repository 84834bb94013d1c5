import { createSlice } from '@reduxjs/toolkit';

/** Maps the route key of each screen with a request in flight to the ID of the hook that sent it. */
export const submissionsSlice = createSlice({
  name: 'submissions',
  initialState: {},
  reducers: {
    submissionStarted(state, { payload: { routeKey, submitterId } }) {
      state[routeKey] = submitterId;
    },
    submissionEnded(state, { payload: routeKey }) {
      delete state[routeKey];
    },
  },
  selectors: {
    selectSubmitterId: (state, routeKey) => state[routeKey],
    selectIsRouteSubmitting: (state, routeKey) => routeKey in state,
  },
});

export const { submissionStarted, submissionEnded } = submissionsSlice.actions;
export const { selectSubmitterId, selectIsRouteSubmitting } = submissionsSlice.selectors;
