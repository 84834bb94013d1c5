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
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = usersApi;
