import fc from 'fast-check';
import { expect, it } from 'vitest';
import { queryRows, sql } from '../../src/db/sql.js';
import { selectBalances } from '../../src/modules/core/ledger/repository.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listPositions } from '../../src/modules/trading/holdings/positions.js';
import { sumAmounts } from '../../src/utils/amounts.js';
import { setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { createBalanceModel, PRICES_AUD } from './model.js';
import {
  getMaximumFundedAud,
  OPERATION_TYPES,
  operationArbitrary,
  runOperation,
} from './operations.js';

const { context, createApprovedUser, createOperator } = await startTestServer();

const OPENING_BALANCES = { AUD: '90000', BTC: '0.7', ETH: '9', XRP: '20000', USDT: '40000' };
const TEST_TIMEOUT_MS = 300_000;

// A random sequence rarely has a vault withdrawal that an earlier deposit covers.
const VAULT_SEQUENCE = [
  { type: 'vaultDeposit', userIndex: 0, fields: { asset: 'ETH', amount: '1.23456789' } },
  { type: 'vaultWithdrawal', userIndex: 0, fields: { asset: 'ETH', amount: '0.5' } },
];

const UNBALANCED_CURRENCIES = sql`
  SELECT currency FROM ledger_entries GROUP BY currency HAVING sum(amount) <> 0`;
const NEGATIVE_BALANCES = sql`
  SELECT user_id, account, currency FROM ledger_entries WHERE user_id IS NOT NULL
  GROUP BY user_id, account, currency HAVING sum(amount) < 0`;

async function readBalances(user) {
  const balances = await selectBalances(context, user.id);
  return Object.fromEntries(
    balances
      .filter(({ amount }) => !amount.eq('0'))
      .map(({ account, currency, amount }) => [`${account} ${currency}`, amount.toFixed()]),
  );
}

/** Returns the unrounded value of everything that `users` hold, at the fixed prices. */
async function getCombinedValueAud(users) {
  const balances = await Promise.all(users.map((user) => selectBalances(context, user.id)));
  return sumAmounts(
    balances.flat().map(({ currency, amount }) => amount.times(PRICES_AUD[currency] ?? '1')),
  );
}

/** The holding events explain every change of an asset since the opening balance. */
async function expectHoldingEventsToMatchBalances(user) {
  for (const { asset, unrecordedAmount } of await listPositions(context, user.id)) {
    expect(unrecordedAmount.toFixed(), asset).toBe(OPENING_BALANCES[asset] ?? '0');
  }
}

it(
  'conserves money and matches the model through random sequences of operations',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await setPrices(context, PRICES_AUD);
    const environment = { context, operator: await createOperator() };
    const executedTypes = new Set();
    const sequences = fc.array(operationArbitrary, { minLength: 10, maxLength: 20 });

    const property = fc.asyncProperty(sequences, async (operations) => {
      const createTrader = () => createApprovedUser({ balances: OPENING_BALANCES });
      const users = [await createTrader(), await createTrader()];
      const model = createBalanceModel(users, OPENING_BALANCES);

      for (const operation of operations) {
        const previousValueAud = await getCombinedValueAud(users);
        if (await runOperation({ ...environment, users, model }, operation)) {
          executedTypes.add(operation.type);
        }

        for (const user of users) {
          expect(await readBalances(user), operation.type).toEqual(model.getBalances(user));
        }

        // No single operation gains value, so no round trip can.
        const gainAud = (await getCombinedValueAud(users)).minus(previousValueAud);
        const fundedAud = getMaximumFundedAud(operation);
        expect(gainAud.lte(fundedAud), `${operation.type} gained AUD ${gainAud}`).toBe(true);
      }

      for (const user of users) await expectHoldingEventsToMatchBalances(user);
      expect(await queryRows(context, UNBALANCED_CURRENCIES)).toEqual([]);
      expect(await queryRows(context, NEGATIVE_BALANCES)).toEqual([]);
      expect(await findLedgerDifferences(context)).toEqual([]);
    });

    await fc.assert(property, { seed: 3, numRuns: 13, examples: [[VAULT_SEQUENCE]] });
    expect(executedTypes).toEqual(new Set(OPERATION_TYPES));
  },
);
