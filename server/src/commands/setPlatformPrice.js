import { normalizeEmail } from '../modules/identity/users/identifiers.js';
import { findOpenUserByEmail } from '../modules/identity/users/service.js';
import { overridePlatformPrice } from '../modules/trading/prices/platformPrice.js';
import { runCommand } from './runCommand.js';

const PRICE_PATTERN = /^\d+(\.\d{1,8})?$/;

await runCommand(async (context) => {
  const [email, aud] = process.argv.slice(2);
  if (!PRICE_PATTERN.test(aud)) throw new Error('Usage: npm run ept:set -- <operator email> <aud>');

  const operator = await findOpenUserByEmail(context, normalizeEmail(email));
  if (operator?.role !== 'operator') throw new Error(`No operator has the email address ${email}`);
  if (operator.isFrozen) throw new Error(`The operator ${email} is frozen`);

  const price = await overridePlatformPrice(context, { operatorId: operator.id, aud });
  console.log(`EPT is now AUD ${price.aud}.`);
});
