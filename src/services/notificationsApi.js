import { api, definePagedQuery } from './api';

/** @typedef {import('./api').Schemas['Notification']} Notification */

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: definePagedQuery(build, {
      url: '/notifications',
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation({
      query: (data) => ({ method: 'POST', url: '/notifications/read', data }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
