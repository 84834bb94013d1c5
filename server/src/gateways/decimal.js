import { Big } from '../utils/amounts.js';

/** Converts a provider's number to a plain decimal string, or to null unless it is positive. */
export function toPositiveDecimal(value) {
  return Number.isFinite(value) && value > 0 ? new Big(String(value)).toFixed() : null;
}
