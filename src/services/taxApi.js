import { api } from './api';
import { restoreByteOrderMark } from './statementsApi';

/** @typedef {import('./api').Schemas['TaxReport']} TaxReport */

const taxApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTaxReport: build.query({
      query: (financialYear) => ({ url: `/capital-gains/${financialYear}` }),
      providesTags: ['Ledger'],
    }),
    downloadTaxCsv: build.mutation({
      query: ({ financialYear, layout }) => ({
        url: `/capital-gains/${financialYear}/csv`,
        params: { layout },
      }),
      transformResponse: (csv, _meta, { layout }) =>
        layout === 'report' ? restoreByteOrderMark(csv) : csv,
    }),
  }),
});

export const { useGetTaxReportQuery, useDownloadTaxCsvMutation } = taxApi;
