import { findProvider, getCorridor } from '../corridors/service.js';
import { normalizeBankAccountNumber, normalizeBsb } from './bankAccounts.js';
import { createRecipientError } from './errors.js';
import { formatMobileNumber, normalizeMobileNumber } from './mobileNumbers.js';

/**
 * Validates typed account details and returns them in their stored form:
 * `{ countryCode, payoutCurrency, method, providerCode, accountNumber }`.
 */
export function normalizeAccount({ countryCode, method, accountNumber, providerCode }) {
  const corridor = getCorridor(countryCode);
  if (!corridor) throw createRecipientError('unsupported_country', { countryCode });
  if (!corridor.methods.includes(method)) {
    throw createRecipientError('unsupported_method', { countryCode, countryName: corridor.name });
  }

  const normalizeNumber = method === 'bank' ? normalizeBankAccountNumber : normalizeMobileNumber;
  return {
    countryCode,
    payoutCurrency: corridor.payoutCurrency,
    method,
    providerCode: normalizeProviderCode({ method, providerCode }, corridor),
    accountNumber: normalizeNumber(accountNumber, corridor),
  };
}

/** Returns the display fields of a stored account. */
export function describeAccount(account) {
  const { method, accountNumber } = account;
  return {
    formattedAccountNumber: method === 'bank' ? accountNumber : formatMobileNumber(accountNumber),
    providerName: getProviderName(account),
  };
}

function normalizeProviderCode({ method, providerCode }, { countryCode, name: countryName }) {
  if (method === 'cash') return null;
  if (countryCode === 'AU') return normalizeBsb(providerCode ?? '');
  if (!findProvider({ countryCode, method, providerCode })) {
    throw createRecipientError('unknown_provider', { countryCode, countryName });
  }
  return providerCode;
}

function getProviderName(account) {
  const { countryCode, providerCode } = account;
  if (countryCode === 'AU') return `BSB ${providerCode.slice(0, 3)}-${providerCode.slice(3)}`;
  return findProvider(account)?.name ?? null;
}
