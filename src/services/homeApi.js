import { userReceived } from '../features/sessionSlice';
import { api, dispatchOnSuccess } from './api';

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      providesTags: ['Ledger', 'User', 'Recipients', 'Notifications'],
      onQueryStarted: dispatchOnSuccess((home) => userReceived(home.user)),
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;
