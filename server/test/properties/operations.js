import fc from 'fast-check';
import { ASSET_OPERATIONS } from './assetOperations.js';
import { PAYMENT_OPERATIONS } from './paymentOperations.js';

/**
 * `fields` generates an operation's input. `run` sends it and resolves to whether the server
 * executed it, which a rule may refuse. `predict` then applies it to the model, from the input
 * alone. No operation runs the price job, which would replace PRICES_AUD.
 */
const OPERATIONS = { ...PAYMENT_OPERATIONS, ...ASSET_OPERATIONS };

export const OPERATION_TYPES = Object.keys(OPERATIONS);

export const operationArbitrary = fc.oneof(
  ...OPERATION_TYPES.map((type) =>
    fc.record({
      type: fc.constant(type),
      userIndex: fc.constantFrom(0, 1),
      fields: OPERATIONS[type].fields,
    }),
  ),
);

/** Returns the most that an operation can bring into the wallets from outside. */
export function getMaximumFundedAud({ type, fields }) {
  return OPERATIONS[type].getMaximumFundedAud?.(fields) ?? '0';
}

/** Runs an operation on the server and, unless it is refused, on the model. Returns whether it ran. */
export async function runOperation({ users, ...shared }, { type, userIndex, fields }) {
  const environment = { ...shared, user: users[userIndex], otherUser: users[1 - userIndex] };
  const wasExecuted = await OPERATIONS[type].run(environment, fields);
  if (wasExecuted) OPERATIONS[type].predict(environment, fields);
  return wasExecuted;
}
