import { api } from './api';

/** @typedef {import('./api').Schemas['Corridor']} Corridor */

const corridorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCorridors: build.query({
      query: () => ({ url: '/corridors' }),
      transformResponse: (corridorList) => corridorList.items,
    }),
  }),
});

export const { useGetCorridorsQuery } = corridorsApi;
