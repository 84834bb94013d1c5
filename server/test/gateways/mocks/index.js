import { startBankMock } from './bankMock.js';
import { startExchangeMock } from './exchangeMock.js';
import { startExpoPushMock } from './expoPushMock.js';
import { startFrankfurterMock } from './frankfurterMock.js';
import { startGsmaMock } from './gsmaMock.js';
import { startHyperswitchMock } from './hyperswitchMock.js';
import { startSmtpMock } from './smtpMock.js';

/** Starts every provider's mock. `environment` holds the settings that point the adapters at them. */
export async function startProviderMocks({ clock, exchangeId, isPayoutAsynchronous }) {
  const mocks = {
    bank: await startBankMock(),
    exchange: await startExchangeMock({ clock, exchangeId }),
    expoPush: await startExpoPushMock(),
    frankfurter: await startFrankfurterMock({ clock }),
    gsma: await startGsmaMock({ isAsynchronous: isPayoutAsynchronous }),
    hyperswitch: await startHyperswitchMock(),
    smtp: await startSmtpMock(),
  };
  return {
    ...mocks,
    environment: Object.assign({}, ...Object.values(mocks).map((mock) => mock.environment)),
    close: () => Promise.all(Object.values(mocks).map((mock) => mock.close())),
  };
}
