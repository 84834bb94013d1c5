import { LINK_PREFIX } from '../constants/links';

const PAYMENT_LINK_PREFIX = `${LINK_PREFIX}send?handle=`;

/** The link holds the wallet ID, which stays valid when its owner changes handle. */
export const createPaymentLink = (walletId) => PAYMENT_LINK_PREFIX + walletId;

/** Returns the handle or wallet ID of a payment link in `text`, or else the trimmed `text`. */
export function extractPayeeIdentifier(text) {
  const [, linkSuffix] = text.split(PAYMENT_LINK_PREFIX);
  return linkSuffix?.match(/^[\w.-]+/)?.[0] ?? text.trim();
}
