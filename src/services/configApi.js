import { configReceived } from '../features/configCacheSlice';
import { api, dispatchOnSuccess } from './api';

/** @typedef {import('./api').Schemas['Config']} Config */

const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query({
      query: () => ({ url: '/config' }),
      onQueryStarted: dispatchOnSuccess(configReceived),
    }),
  }),
});

export const { useGetConfigQuery } = configApi;
