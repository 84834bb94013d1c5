import { addDeadline } from '../utils/deadlines';
import { api } from './api';

const tradesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTradeQuote: build.query({
      query: (order) => ({ method: 'POST', url: '/trades/quotes', data: order }),
      transformResponse: addDeadline,
      providesTags: ['Ledger'],
      // The server invalidates a quote when it issues the next one.
      keepUnusedDataFor: 0,
    }),
    listTrades: build.query({
      query: (params) => ({ url: '/trades', params }),
      providesTags: ['Ledger'],
    }),
    getTrade: build.query({
      query: (tradeId) => ({ url: `/trades/${encodeURIComponent(tradeId)}` }),
    }),
  }),
});

export const { useGetTradeQuery, useGetTradeQuoteQuery, useListTradesQuery } = tradesApi;

/** Creates a thunk that resolves to the cached quote for `order`, after any refresh in flight. */
export const waitForTradeQuote = (order) =>
  tradesApi.endpoints.getTradeQuote.initiate(order, { subscribe: false });

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildTradeRequest = (quoteId) => ({
  kind: 'trade',
  url: '/trades',
  data: { quoteId },
});
