import { api } from './api';

const corridorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCorridors: build.query({
      query: () => ({ url: '/corridors' }),
      transformResponse: (corridorList) => corridorList.items,
    }),
  }),
});

export const { useListCorridorsQuery } = corridorsApi;
