import { ACCOUNT_TEMPLATES } from './account.js';
import { HELP_TEMPLATES } from './help.js';
import { MONEY_TEMPLATES } from './money.js';
import { SECURITY_TEMPLATES } from './security.js';

/**
 * A template has a fixed `{ subject, message, advice }` in each language, of which `advice` is
 * optional. `details` names its rows in details.js. The user cannot turn off one with `isSecurity`.
 */
export const EMAIL_TEMPLATES = {
  ...ACCOUNT_TEMPLATES,
  ...HELP_TEMPLATES,
  ...MONEY_TEMPLATES,
  ...SECURITY_TEMPLATES,
};
