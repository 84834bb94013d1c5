import { NOW } from './fixtures';

const buildBlocker = (type, action, fields) => ({
  type,
  action,
  currency: 'AUD',
  amount: '4.20',
  valueAud: '4.20',
  resourceId: null,
  ...fields,
});

export const buildAudBlocker = (action, fields) => buildBlocker('aud_balance', action, fields);

export const BLOCKERS = {
  frozen: buildBlocker('frozen_account', 'contact_support', {
    currency: null,
    amount: null,
    valueAud: null,
  }),
  otc: buildBlocker('open_otc_request', 'decline_otc', { resourceId: 'otc-1' }),
  vault: buildBlocker('vault_balance', 'close_vault', {
    currency: 'ETH',
    amount: '1.00000000',
    valueAud: '5000.00',
  }),
  interest: buildBlocker('unpaid_interest', 'close_vault', {
    currency: 'ETH',
    amount: '0.00109589',
    valueAud: '5.47',
  }),
  bitcoin: buildBlocker('asset_balance', 'sell', {
    currency: 'BTC',
    amount: '0.00000100',
    valueAud: '0.10',
  }),
  smallHolding: buildBlocker('asset_balance', 'forfeit', {
    currency: 'XRP',
    amount: '0.00000009',
    valueAud: '0.00',
  }),
  transfer: buildBlocker('open_transfer', 'wait', { resourceId: 'transfer-1' }),
  funding: buildBlocker('pending_funding', 'wait', { resourceId: 'funding-1' }),
};

export const buildCardRefund = (status) => ({
  id: 'refund-1',
  reference: 'BOAB-7K2M-Q9XW',
  amountAud: '50.00',
  status,
  createdAt: NOW,
});

export const buildClosure = (blockers) => ({ canClose: blockers.length === 0, blockers });
