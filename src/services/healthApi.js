import { api } from './api';

const healthApi = api.injectEndpoints({
  endpoints: (build) => ({ getHealth: build.query({ query: () => ({ url: '/health' }) }) }),
});

export const { useQuerySubscription: useHealthSubscription } = healthApi.endpoints.getHealth;
