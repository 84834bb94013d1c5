import { api, buildDeleteRequest } from './api';

/** @typedef {import('./api').Schemas['Alert']} Alert */

const getAlertUrl = (alertId) => `/alerts/${encodeURIComponent(alertId)}`;

// A push invalidates Notifications, so an alert that fires leaves the lists at once.
const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAlerts: build.query({
      query: () => ({ url: '/alerts' }),
      transformResponse: (page) => page.items,
      providesTags: ['Alerts', 'Notifications'],
    }),
    getAlert: build.query({
      query: (alertId) => ({ url: getAlertUrl(alertId) }),
      providesTags: ['Notifications'],
    }),
    createAlert: build.mutation({
      query: (data) => ({ method: 'POST', url: '/alerts', data }),
      invalidatesTags: ['Alerts'],
    }),
    deleteAlert: build.mutation({
      query: (alertId) => buildDeleteRequest(getAlertUrl(alertId)),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

export const {
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useGetAlertQuery,
  useListAlertsQuery,
} = alertsApi;
