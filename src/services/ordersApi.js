import { api, definePagedQuery } from './api';

/** @typedef {import('./api').Schemas['Order']} Order */

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The limit on open orders keeps them within one page.
    listOpenOrders: build.query({
      query: () => ({ url: '/orders', params: { state: 'open', limit: 100 } }),
      transformResponse: (page) => page.items,
      providesTags: ['Ledger'],
    }),
    listOrders: definePagedQuery(build, { url: '/orders', providesTags: ['Ledger'] }),
    getOrder: build.query({
      query: (orderId) => ({ url: `/orders/${encodeURIComponent(orderId)}` }),
      providesTags: ['Ledger'],
    }),
    cancelOrder: build.mutation({
      query: (orderId) => ({ method: 'POST', url: `/orders/${orderId}/cancel`, data: {} }),
      invalidatesTags: ['Ledger'],
    }),
  }),
});

export const {
  useCancelOrderMutation,
  useGetOrderQuery,
  useListOpenOrdersQuery,
  useListOrdersInfiniteQuery,
} = ordersApi;
export const useOrderState = ordersApi.endpoints.getOrder.useQueryState;

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildOrderRequest = (data) => ({ kind: 'request', url: '/orders', data });
