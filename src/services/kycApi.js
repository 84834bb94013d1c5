import { userReceived } from '../features/sessionSlice';
import { api, dispatchOnSuccess } from './api';

const kycApi = api.injectEndpoints({
  endpoints: (build) => ({
    getKyc: build.query({ query: () => ({ url: '/kyc' }), providesTags: ['User'] }),
    submitKyc: build.mutation({
      query: (data) => ({ method: 'POST', url: '/kyc', data }),
      // This applies to errors too, so a submission whose response was lost still shows as pending.
      invalidatesTags: ['User'],
      onQueryStarted: dispatchOnSuccess(({ kycStatus, submission }) =>
        userReceived({ id: submission.userId, kycStatus }),
      ),
    }),
  }),
});

export const { useGetKycQuery, useSubmitKycMutation } = kycApi;
