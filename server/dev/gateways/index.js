import { createFakeBankGateway } from './fakeBankGateway.js';
import { createFakeFundingGateway } from './fakeFundingGateway.js';
import { createFakeMailGateway } from './fakeMailGateway.js';
import { createFakePayoutGateway } from './fakePayoutGateway.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { createFixedRateGateway } from './fixedRateGateway.js';
import { createSimulatedRateGateway } from './simulatedRateGateway.js';

const DEV_SETTLEMENT_DELAY_MS = 4000;

export function createDevGateways({ clock }) {
  return {
    funding: createFakeFundingGateway(),
    bank: createFakeBankGateway({ clock }),
    payout: createFakePayoutGateway({ clock, settlementDelayMs: DEV_SETTLEMENT_DELAY_MS }),
    rate: createSimulatedRateGateway({ clock }),
    mail: createFakeMailGateway(),
    push: createFakePushGateway(),
  };
}

export function createStandInGateways({ clock }) {
  return {
    funding: createFakeFundingGateway(),
    bank: createFakeBankGateway({ clock }),
    payout: createFakePayoutGateway({ clock }),
    rate: createFixedRateGateway({ clock }),
    mail: createFakeMailGateway(),
    push: createFakePushGateway(),
  };
}
