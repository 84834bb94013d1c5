import { email, host, str, url } from 'envalid';
import { DEFAULT_DATABASE_TIMEOUT_MS } from './db/pool.js';
import { createPatternValidator, nonEmptyString, positiveInteger } from './settingValidators.js';

const postgresUrl = createPatternValidator(/^postgres(ql)?:\/\/\S+$/, 'a postgres:// URL');
const wholeNumber = createPatternValidator(/^\d+$/, 'a whole number', Number);
const httpsUrl = createPatternValidator(
  /^https:\/\/[^\s/?#][^\s?#]*$/,
  'an https:// URL',
  (value) => value.replace(/\/$/, ''),
);
const appVersion = createPatternValidator(/^\d+\.\d+\.\d+$/, 'a version such as 1.2.0');
const encryptionKey = createPatternValidator(/^[\da-f]{64}$/i, '64 hexadecimal digits', (value) =>
  Buffer.from(value, 'hex'),
);
// envalid's own validator refuses 0, which asks the system for a free port.
const portNumber = createPatternValidator(/^\d+$/, 'a port number', (value) => {
  if (Number(value) > 65_535) throw new Error('Expected a port number up to 65535');
  return Number(value);
});

/** The envalid specification of what every process and command reads. */
export const BASE_SETTINGS = {
  DATABASE_URL: postgresUrl({ desc: 'The PostgreSQL connection URL' }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error'], default: 'info' }),
};

/** The envalid specification of what the API and the worker read, besides the gateway settings. */
export const SERVER_SETTINGS = {
  ...BASE_SETTINGS,
  PUBLIC_URL: httpsUrl({ desc: "The API's public address, to which the card checkout returns" }),
  DOCUMENT_ENCRYPTION_KEY: encryptionKey({ desc: 'The output of "openssl rand -hex 32"' }),
  TRUSTED_PROXY_COUNT: wholeNumber({ desc: 'The number of proxies in front of the API' }),

  HOST: host({ default: undefined }),
  PORT: portNumber({ default: 4000 }),
  METRICS_HOST: host({ default: '127.0.0.1' }),
  METRICS_PORT: portNumber({ default: undefined }),
  DATABASE_POOL_SIZE: positiveInteger({ default: 16 }),
  DATABASE_TIMEOUT_MS: positiveInteger({ default: DEFAULT_DATABASE_TIMEOUT_MS }),
  WORKER_CONCURRENCY: positiveInteger({ default: 8 }),
  JOB_LEASE_MS: positiveInteger({ default: 30_000 }),
  SHUTDOWN_TIMEOUT_MS: positiveInteger({ default: 25_000 }),
  USER_REQUESTS_PER_MINUTE: positiveInteger({ default: 600 }),

  TYPICAL_REVIEW_HOURS: positiveInteger({ default: 24 }),

  MINIMUM_APP_VERSION: appVersion({ default: '1.0.0' }),
  APP_STORE_URL: url({ default: 'https://apps.apple.com/au/iphone/search?term=Boab' }),
  PLAY_STORE_URL: url({ default: 'https://play.google.com/store/apps/details?id=au.com.boab.app' }),

  SUPPORT_EMAIL: email({ desc: 'Where the deletion page sends requests' }),
  PRIVACY_POLICY_URL: url({ desc: 'The published privacy policy' }),
  TERMS_URL: url({ desc: 'The published terms of use' }),
  TERMS_VERSION: nonEmptyString({ desc: 'The version of both documents, which sign-up records' }),
  AUSTRAC_REGISTRATION_NUMBER: nonEmptyString({ desc: "The operator's registration number" }),
  CUSTODIAN_NAME: nonEmptyString({ desc: "Who holds customers' funds" }),
  INSURANCE_STATEMENT: nonEmptyString({ desc: 'One sentence that says what is insured' }),
};

/** Returns the `config` of a production context. */
export function createConfig(settings) {
  return {
    getPublicUrl: () => settings.PUBLIC_URL,
    documentEncryptionKey: settings.DOCUMENT_ENCRYPTION_KEY,
    app: {
      minimumVersion: settings.MINIMUM_APP_VERSION,
      appStoreUrl: settings.APP_STORE_URL,
      playStoreUrl: settings.PLAY_STORE_URL,
    },
    supportEmail: settings.SUPPORT_EMAIL,
    legal: {
      privacyPolicyUrl: settings.PRIVACY_POLICY_URL,
      termsUrl: settings.TERMS_URL,
      termsVersion: settings.TERMS_VERSION,
      austracRegistrationNumber: settings.AUSTRAC_REGISTRATION_NUMBER,
      custodianName: settings.CUSTODIAN_NAME,
      insuranceStatement: settings.INSURANCE_STATEMENT,
    },
    typicalReviewHours: settings.TYPICAL_REVIEW_HOURS,
    jobLeaseMs: settings.JOB_LEASE_MS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    isSanctionsListRequired: true,
    isStaffSecondFactorRequired: true,
    isRateLimitEnabled: true,
    userRequestsPerMinute: settings.USER_REQUESTS_PER_MINUTE,
    isResponseValidationEnabled: false,
  };
}
