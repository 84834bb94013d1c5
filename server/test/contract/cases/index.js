import { accountCases } from './accountCases.js';
import { operatorCases } from './operatorCases.js';
import { publicCases } from './publicCases.js';
import { resourceCases } from './resourceCases.js';

/**
 * Each case describes one valid request to the operation `name`, and every operation needs one.
 * The optional `buildInput(user, server)` returns its `{ path, query, header, body }`. The optional
 * `createUser(server)` replaces the default user, an approved customer with funds.
 */
export const allCases = [...publicCases, ...accountCases, ...resourceCases, ...operatorCases];

export { accountCases, operatorCases, publicCases, resourceCases };
