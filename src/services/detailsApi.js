import { api, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['Details']} Details */

/** Defines a mutation whose response replaces the cached details. */
function defineChange(build, method, url) {
  return build.mutation({
    query: (data) => ({ method, url, data }),
    // The change may have been saved although its response was lost.
    invalidatesTags: (_details, error) => (error ? ['User'] : []),
    onQueryStarted: dispatchOnSuccess((details) =>
      api.util.updateQueryData('getDetails', undefined, () => details),
    ),
  });
}

const detailsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDetails: build.query({ query: () => ({ url: '/me/details' }), providesTags: ['User'] }),
    changePhone: defineChange(build, 'PUT', '/me/phone'),
    changeAddress: defineChange(build, 'PUT', '/me/address'),
    requestNameChange: defineChange(build, 'POST', '/me/name-changes'),
  }),
});

export const {
  useChangeAddressMutation,
  useChangePhoneMutation,
  useGetDetailsQuery,
  useRequestNameChangeMutation,
} = detailsApi;
