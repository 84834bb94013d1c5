import { generateCode } from './randomCodes.js';

/**
 * Calls `insertRow` with a random reference, such as BOAB-7K2M-Q9XW, until it returns a row.
 * `insertRow` returns undefined if the reference is in use.
 */
export async function insertWithUniqueReference(insertRow) {
  const row = await insertRow(`BOAB-${generateCode(4)}-${generateCode(4)}`);
  return row ?? insertWithUniqueReference(insertRow);
}
