import { bool, str, url } from 'envalid';
import { createPatternValidator, nonEmptyString, positiveInteger } from '../settingValidators.js';
import { EXCHANGE_IDS } from './exchange.js';

const smtpUrl = createPatternValidator(/^smtps?:\/\/\S+$/, 'an smtp:// or smtps:// URL');
const mailbox = createPatternValidator(/\S@\S/, 'an email address');
const stringList = createPatternValidator(/\w/, 'a comma-separated list', (value) =>
  value.split(',').map((item) => item.trim()),
);
const bsb = createPatternValidator(/^\d{3}-?\d{3}$/, 'a BSB', (value) => value.replace('-', ''));
const accountNumber = createPatternValidator(/^\d{5,10}$/, '5 to 10 digits');

const REQUIRED_WITH_BANK = {
  default: undefined,
  requiredWhen: (settings) => settings.BANK_STATEMENT_DIRECTORY !== undefined,
};

/** The envalid specification of every setting that createGateways reads. */
export const GATEWAY_SETTINGS = {
  GATEWAY_TIMEOUT_MS: positiveInteger({ default: 10_000 }),

  GSMA_URL: url({ desc: "The payout provider's base URL, ending in /{version}/mm" }),
  GSMA_TOKEN_URL: url({ desc: "The payout provider's OAuth 2 token URL" }),
  GSMA_CLIENT_ID: nonEmptyString({ desc: 'The OAuth 2 client ID' }),
  GSMA_CLIENT_SECRET: nonEmptyString({ desc: 'The OAuth 2 client secret' }),
  GSMA_API_KEY: nonEmptyString({ default: undefined }),
  GSMA_DEBIT_ACCOUNT_ID: nonEmptyString({ desc: 'The account that payouts are debited from' }),
  GSMA_AGENT_NETWORK: nonEmptyString({ default: undefined }),
  GSMA_SUCCESS_STATUSES: stringList({ default: ['completed'] }),
  GSMA_FAILURE_STATUSES: stringList({ default: ['failed'] }),

  HYPERSWITCH_URL: url({ desc: 'The public base URL of the Hyperswitch server' }),
  HYPERSWITCH_API_KEY: nonEmptyString({ desc: "The merchant's secret API key" }),
  HYPERSWITCH_PROFILE_ID: nonEmptyString({ default: undefined }),

  BANK_STATEMENT_DIRECTORY: nonEmptyString({ default: undefined }),
  BANK_ACCOUNT_NAME: nonEmptyString({ ...REQUIRED_WITH_BANK, desc: "The account holder's name" }),
  BANK_PAYID: nonEmptyString({ ...REQUIRED_WITH_BANK, desc: "The deposit account's PayID" }),
  BANK_BSB: bsb({ ...REQUIRED_WITH_BANK, desc: "The deposit account's BSB" }),
  BANK_ACCOUNT_NUMBER: accountNumber({
    ...REQUIRED_WITH_BANK,
    desc: "The deposit account's number",
  }),

  FRANKFURTER_URL: url({ desc: 'The base URL of the Frankfurter server' }),
  EXCHANGE_ID: str({ choices: EXCHANGE_IDS, desc: 'The ccxt ID of an exchange with AUD markets' }),
  EXCHANGE_API_URL: url({ default: undefined }),

  SANCTIONS_LIST_URL: url({ default: undefined }),

  SMTP_URL: smtpUrl({ desc: 'The mail server, such as smtps://user:password@host:465' }),
  SMTP_REQUIRE_TLS: bool({ default: true }),
  MAIL_FROM: mailbox({ desc: 'The sender, such as "Boab <no-reply@example.com>"' }),

  EXPO_PUSH_URL: url({ default: undefined }),
  EXPO_ACCESS_TOKEN: nonEmptyString({ default: undefined }),
};
