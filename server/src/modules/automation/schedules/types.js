import { buyType } from './buyType.js';
import { transferType } from './transferType.js';

/**
 * What differs between the types of schedule:
 *
 * - `amountFields` and `targetFields`: a request has exactly one field of each list.
 * - `prepareTerms(context, user, request)` may call a gateway. It resolves to a function that
 *   finishes the checks in the user's transaction, and returns the columns to store.
 * - `estimateCostAud(context, schedule)` returns what an occurrence would take from the wallet now.
 * - `runOccurrence(context, schedule, runOnce)` starts a money action, in which it calls
 *   `runOnce(transaction, createResource)`.
 */
export const SCHEDULE_TYPES = { transfer: transferType, buy: buyType };
