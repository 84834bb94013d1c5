import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { RATE_ALERT } from '../../support/alerts.js';
import { createCardFundedUser } from '../../support/closure.js';
import { buildKycRequest, NAME_CHANGE, NEW_ADDRESS } from '../../support/kyc.js';
import { LIMIT_BUY } from '../../support/orders.js';
import { OTC_ORDER } from '../../support/otc.js';
import { NEW_PASSWORD } from '../../support/passwords.js';
import { PHONE } from '../../support/security.js';
import { KENYAN_RECIPIENT } from '../../support/transfers.js';
import { depositToVault } from '../../support/vault.js';
import { BANK_ACCOUNT } from '../../support/withdrawals.js';
import { securityCases } from './securityCases.js';

const BANK_RECIPIENT = {
  name: 'Tom Nguyen',
  countryCode: 'AU',
  method: 'bank',
  providerCode: '062-000',
  accountNumber: '00123456',
};

const withBody = (body) => () => ({ body });
const withAttributes = (attributes) => (server) => server.createApprovedUser(attributes);

/** Requests that name no private resource: they concern the caller's account or shared data. */
export const accountCases = [
  { name: 'GET /me' },
  { name: 'POST /idempotency-keys/{key}/cancel', buildInput: () => ({ path: { key: 'key-1' } }) },
  { name: 'GET /me/closure' },
  { name: 'GET /home' },
  { name: 'GET /wallets' },
  { name: 'GET /deposit-details' },
  { name: 'GET /withdrawals/account' },
  { name: 'POST /withdrawals', buildInput: withBody({ ...BANK_ACCOUNT, amountAud: '100' }) },
  { name: 'GET /kyc' },
  { name: 'GET /me/details' },
  { name: 'PUT /me/phone', buildInput: withBody({ phone: '0491 570 006' }) },
  { name: 'PUT /me/address', buildInput: withBody({ address: NEW_ADDRESS }) },
  { name: 'POST /me/name-changes', buildInput: withBody(NAME_CHANGE) },
  { name: 'POST /me/freeze' },
  { name: 'GET /cases' },
  { name: 'GET /recipients' },
  { name: 'GET /transfers' },
  { name: 'GET /transfers', buildInput: () => ({ query: { direction: 'in' } }) },
  { name: 'GET /prices' },
  { name: 'GET /prices/{asset}/history', buildInput: () => ({ path: { asset: 'BTC' } }) },
  { name: 'GET /holdings' },
  { name: 'GET /portfolio' },
  { name: 'GET /trades' },
  { name: 'GET /rates', buildInput: () => ({ query: { countryCode: 'KE' } }) },
  { name: 'GET /alerts' },
  { name: 'POST /alerts', buildInput: () => ({ body: RATE_ALERT }) },
  { name: 'GET /schedules' },
  { name: 'GET /orders' },
  { name: 'POST /orders', buildInput: () => ({ body: LIMIT_BUY }) },
  { name: 'GET /otc' },
  { name: 'GET /vault' },
  { name: 'GET /vault/interest-payments' },
  { name: 'GET /activity' },
  { name: 'GET /statements' },
  ...[
    '/statements/{financialYear}',
    '/capital-gains/{financialYear}',
    '/capital-gains/{financialYear}/csv',
  ].map((path) => ({
    name: `GET ${path}`,
    buildInput: () => ({ path: { financialYear: 2026 } }),
  })),
  { name: 'GET /notifications' },
  {
    name: 'GET /payees/{identifier}',
    async buildInput(_user, server) {
      const { handle } = await server.createApprovedUser();
      return { path: { identifier: handle } };
    },
  },
  { name: 'POST /auth/logout' },
  ...securityCases,
  { name: 'PATCH /me', buildInput: withBody({ language: 'fr' }) },
  {
    name: 'PUT /me/password',
    buildInput: withBody({
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
      device: PHONE,
    }),
  },
  { name: 'PUT /me/push-token', buildInput: withBody({ token: 'ExponentPushToken[device]' }) },
  { name: 'DELETE /me/push-token' },
  {
    name: 'POST /kyc',
    createUser: withAttributes({ kycStatus: 'none' }),
    buildInput: withBody(buildKycRequest()),
  },
  { name: 'POST /fundings', buildInput: withBody({ amountAud: '200' }) },
  { name: 'POST /recipients', buildInput: withBody(KENYAN_RECIPIENT) },
  { name: 'POST /recipients', buildInput: withBody(BANK_RECIPIENT) },
  { name: 'POST /recipients/name-checks', buildInput: withBody(KENYAN_RECIPIENT) },
  {
    name: 'POST /quotes',
    async buildInput(_user, server) {
      const { handle } = await server.createApprovedUser();
      return { body: { handle, sendAud: '100' } };
    },
  },
  {
    name: 'POST /trades/quotes',
    buildInput: withBody({ base: 'BTC', quote: 'AUD', side: 'buy', quoteAmount: '100' }),
  },
  {
    name: 'POST /trades/quotes',
    buildInput: withBody({ base: 'ETH', quote: 'USDT', side: 'sell', baseAmount: '1' }),
  },
  { name: 'POST /otc', buildInput: withBody(OTC_ORDER) },
  { name: 'POST /vault/deposits', buildInput: withBody({ asset: 'ETH', amount: '1' }) },
  {
    name: 'POST /vault/withdrawals',
    async buildInput(user) {
      await depositToVault(user, '1');
      return { body: { asset: 'ETH', amount: '1' } };
    },
  },
  {
    name: 'POST /me/vault-closure',
    async buildInput(user) {
      await depositToVault(user, '1');
      return {};
    },
  },
  { name: 'POST /me/forfeitures', createUser: withAttributes({ balances: { XRP: '0.001' } }) },
  {
    name: 'POST /me/closing-withdrawal',
    createUser: withAttributes({ balances: { AUD: '4.20' } }),
    buildInput: withBody({ bsb: '062000', accountNumber: '00123456' }),
  },
  { name: 'POST /fundings/refunds', createUser: (server) => createCardFundedUser(server, ['50']) },
  { name: 'DELETE /me', createUser: withAttributes({ balances: {} }) },
];
