import { api } from './api';

/** @typedef {import('./api').Schemas['Config']} Config */

const configApi = api.injectEndpoints({
  endpoints: (build) => ({ getConfig: build.query({ query: () => ({ url: '/config' }) }) }),
});

export const { useGetConfigQuery } = configApi;
