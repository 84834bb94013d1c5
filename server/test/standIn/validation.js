import { createCommonError } from '../../src/errors.js';
import { parseAmount } from '../../src/utils/amounts.js';
import { WALLET_CURRENCIES } from '../../src/utils/currencies.js';

const KYC_STATUSES = ['none', 'pending', 'approved', 'rejected'];
const ROLES = ['customer', 'operator'];
const AMOUNT_PATTERN = /^\d{1,12}(\.\d+)?$/;

/** The `/test` routes are not in openapi.yaml, so they check their own fields. */
export function assertValidField(field, isValid) {
  if (!isValid) throw createCommonError('invalid_request', { field });
}

export function assertPositiveDecimal(field, value) {
  assertValidField(field, AMOUNT_PATTERN.test(value) && Number(value) > 0);
}

export function assertValidUser({ kycStatus = 'none', role = 'customer', balances = {} } = {}) {
  assertValidField('kycStatus', KYC_STATUSES.includes(kycStatus));
  assertValidField('role', ROLES.includes(role));
  assertValidField('balances', balances instanceof Object);

  for (const [currency, amount] of Object.entries(balances)) {
    const field = `balances.${currency}`;
    assertValidField(field, WALLET_CURRENCIES.includes(currency) && AMOUNT_PATTERN.test(amount));
    parseAmount(String(amount), { currency, field });
  }
}

export function assertValidBankCredit(credit) {
  assertPositiveDecimal('amountAud', credit.amountAud);
  parseAmount(String(credit.amountAud), { currency: 'AUD', field: 'amountAud' });
  for (const field of ['bankReference', 'payerName', 'paymentReference']) {
    assertValidField(field, typeof (credit[field] ?? '') === 'string');
  }
}
