import { api } from './api';

/** @typedef {import('./api').Schemas['Statement']} Statement */

// Decoding a response drops the byte order mark, without which Excel garbles accented letters.
export const restoreByteOrderMark = (csv) => csv.replace(/^\uFEFF?/, '\uFEFF');

const statementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStatements: build.query({
      query: () => ({ url: '/statements' }),
      providesTags: ['Ledger'],
    }),
    // As a mutation, the file is neither cached nor refetched.
    downloadStatement: build.mutation({
      query: (financialYear) => ({ url: `/statements/${financialYear}` }),
      transformResponse: restoreByteOrderMark,
    }),
  }),
});

export const { useListStatementsQuery, useDownloadStatementMutation } = statementsApi;
