import { userReceived } from '../features/sessionSlice';
import { api, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['User']} User */

export const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
    updateMe: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      // The change may have been saved although its response was lost.
      invalidatesTags: (_user, error) => (error ? ['User'] : []),
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = usersApi;
