import { PAYOUT_CURRENCIES } from '../modules/sending/corridors/service.js';
import { EXCHANGE_ASSETS } from '../modules/trading/prices/rules.js';
import { createBankGateway } from './bank/index.js';
import { createExchangeGateway } from './exchange.js';
import { createExpoPushGateway, DISABLED_PUSH_GATEWAY } from './expoPush.js';
import { createFrankfurterGateway } from './frankfurter.js';
import { createGsmaGateway } from './gsma/index.js';
import { createHyperswitchGateway } from './hyperswitch/index.js';
import { createSanctionsListGateway } from './sanctionsList.js';
import { createSmtpGateway } from './smtp.js';

export { GATEWAY_SETTINGS } from './settings.js';

const FOREIGN_CURRENCIES = PAYOUT_CURRENCIES.filter((currency) => currency !== 'AUD');

/** Builds the production gateways from settings that envalid validated against GATEWAY_SETTINGS. */
export function createGateways(settings) {
  const timeoutMs = settings.GATEWAY_TIMEOUT_MS;
  return {
    funding: createHyperswitchGateway({
      baseUrl: settings.HYPERSWITCH_URL,
      apiKey: settings.HYPERSWITCH_API_KEY,
      profileId: settings.HYPERSWITCH_PROFILE_ID,
      timeoutMs,
    }),
    bank: settings.BANK_STATEMENT_DIRECTORY
      ? createBankGateway({
          directory: settings.BANK_STATEMENT_DIRECTORY,
          accountDetails: {
            accountName: settings.BANK_ACCOUNT_NAME,
            payId: settings.BANK_PAYID,
            bsb: settings.BANK_BSB,
            accountNumber: settings.BANK_ACCOUNT_NUMBER,
          },
        })
      : undefined,
    payout: createGsmaGateway({
      baseUrl: settings.GSMA_URL,
      tokenUrl: settings.GSMA_TOKEN_URL,
      clientId: settings.GSMA_CLIENT_ID,
      clientSecret: settings.GSMA_CLIENT_SECRET,
      apiKey: settings.GSMA_API_KEY,
      debitAccountId: settings.GSMA_DEBIT_ACCOUNT_ID,
      agentNetwork: settings.GSMA_AGENT_NETWORK,
      successStatuses: settings.GSMA_SUCCESS_STATUSES,
      failureStatuses: settings.GSMA_FAILURE_STATUSES,
      timeoutMs,
    }),
    rate: {
      ...createFrankfurterGateway({
        baseUrl: settings.FRANKFURTER_URL,
        currencies: FOREIGN_CURRENCIES,
        timeoutMs,
      }),
      ...createExchangeGateway({
        exchangeId: settings.EXCHANGE_ID,
        apiUrl: settings.EXCHANGE_API_URL,
        assets: EXCHANGE_ASSETS,
        timeoutMs,
      }),
    },
    sanctions: settings.SANCTIONS_LIST_URL
      ? createSanctionsListGateway({ url: settings.SANCTIONS_LIST_URL })
      : undefined,
    mail: createSmtpGateway({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      isTlsRequired: settings.SMTP_REQUIRE_TLS,
      timeoutMs,
    }),
    push: settings.EXPO_PUSH_URL
      ? createExpoPushGateway({
          baseUrl: settings.EXPO_PUSH_URL,
          accessToken: settings.EXPO_ACCESS_TOKEN,
          timeoutMs,
        })
      : DISABLED_PUSH_GATEWAY,
  };
}
