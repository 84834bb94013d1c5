// Sixteen characters with the wallet ID, which fits the 18 of a direct entry payment.
const PREFIX = 'BOAB';
const REFERENCE_PATTERN = /B[O0]AB(\d{12})/g;

export function getPaymentReference({ walletId }) {
  return PREFIX + walletId;
}

/** Returns the wallet ID of the reference in `text`, or undefined if it has none or several. */
export function findWalletId(text) {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  const walletIds = new Set(Array.from(characters.matchAll(REFERENCE_PATTERN), ([, id]) => id));
  return walletIds.size === 1 ? [...walletIds][0] : undefined;
}
