import { api } from './api';

const bankDepositsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDepositDetails: build.query({ query: () => ({ url: '/deposit-details' }) }),
    getBankDeposit: build.query({
      query: (depositId) => ({ url: `/bank-deposits/${encodeURIComponent(depositId)}` }),
      providesTags: ['Ledger'],
    }),
  }),
});

export const { useGetBankDepositQuery, useGetDepositDetailsQuery } = bankDepositsApi;
