import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createBankGateway } from '../../src/gateways/bank/index.js';
import { importStatements } from '../../src/modules/funding/bankDeposits/statements.js';
import { renderStatement, startBankMock } from '../gateways/mocks/bankMock.js';
import { getPaymentReference, listDepositCases } from '../support/bankDeposits.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();
const bank = await startBankMock();
const gateways = { bank: createBankGateway({ directory: bank.directory }) };

afterAll(bank.close);
// Files get their times from the system's clock.
beforeEach(() => clock.unfreeze());

const importFiles = () => importStatements({ ...context, gateways });
const listCases = async () => listDepositCases(await createOperator());

async function importEntries(entries, options) {
  await bank.deliverFile(`${randomUUID()}.xml`, renderStatement(entries, options));
  await importFiles();
}

/** Returns a new customer, and an entry in which they pay AUD 100. */
async function createPayer() {
  const user = await createApprovedUser();
  const payment = { payerName: user.legalName, paymentReference: await getPaymentReference(user) };
  const entry = { ...payment, amount: '100', bankReference: randomUUID() };
  return { entry, getBalance: () => getAvailableBalance(user, 'AUD') };
}

function buildBatch(payments) {
  return { amount: String(payments.length * 100), bankReference: randomUUID(), payments };
}

describe('statements read by the production adapter', () => {
  it('credits a payment once from a notification and the statement, on three workers', async () => {
    const { entry, getBalance } = await createPayer();
    await bank.deliverFile('054.xml', renderStatement([entry]));
    await bank.deliverFile('053.xml', renderStatement([entry], { isEndOfDay: true }));

    await Promise.all([importFiles(), importFiles(), importFiles()]);

    expect(await getBalance()).toBe('100.00');
  });

  it('credits two payments that differ only in their bank reference', async () => {
    const { entry, getBalance } = await createPayer();

    await importEntries([entry, { ...entry, bankReference: randomUUID() }]);

    expect(await getBalance()).toBe('200.00');
  });

  it('credits only the new items of a batch', async () => {
    const [first, second] = [await createPayer(), await createPayer()];
    await importEntries([first.entry]);

    await importEntries([buildBatch([first.entry, second.entry])], { isEndOfDay: true });

    expect([await first.getBalance(), await second.getBalance()]).toEqual(['100.00', '100.00']);
  });

  it.each(['before', 'after'])(
    'counts a batch once when its bare total comes %s it',
    async (order) => {
      const { entry, getBalance } = await createPayer();
      const payment = { ...entry, bankReference: null };
      const batch = buildBatch([payment, payment]);
      const reports = [{ ...batch, payments: [] }, batch];

      for (const report of order === 'before' ? reports : reports.reverse())
        await importEntries([report]);

      expect(await getBalance()).toBe('200.00');
      expect(await listCases()).toEqual([]);
    },
  );

  it('ignores a debit, and a credit until it is booked', async () => {
    const { entry, getBalance } = await createPayer();
    await importEntries([
      { ...entry, direction: 'DBIT' },
      { ...entry, status: 'PDNG' },
    ]);
    expect(await getBalance()).toBe('0.00');

    await importEntries([entry]);

    expect(await getBalance()).toBe('100.00');
  });

  it('waits for a file that is still being written', async () => {
    const { entry, getBalance } = await createPayer();
    const xml = renderStatement([entry]);
    await bank.deliverFile('slow.xml', xml.slice(0, -20));
    await importFiles();

    await bank.deliverFile('slow.xml', xml);
    await importFiles();

    expect(await getBalance()).toBe('100.00');
    expect(await listCases()).toEqual([]);
  });

  it('archives what it has read, and leaves an upload with a temporary name', async () => {
    await bank.deliverFile('upload.xml.part', renderStatement([]));

    await importEntries([]);

    expect((await readdir(bank.directory)).sort()).toEqual(['archive', 'upload.xml.part']);
  });

  it('leaves a file that was replaced after it was read', async () => {
    await bank.deliverFile('latest.xml', renderStatement([]));
    const { value: statement } = await gateways.bank.readStatements().next();
    await bank.deliverFile('latest.xml', `${renderStatement([])}\n`);

    await gateways.bank.archiveStatement(statement);

    expect(await readdir(bank.directory)).toContain('latest.xml');
  });

  it.each([
    [{ currency: 'USD' }, { type: 'foreign_deposit', outcomes: ['returned', 'dismissed'] }],
    [{ bankReference: null }, { subject: { reviewReason: 'no_bank_reference' } }],
    [{ isReversal: true }, { subject: { reviewReason: 'reversed_debit' } }],
  ])('gives a credit with %o to staff', async (fields, expectedCase) => {
    const { entry, getBalance } = await createPayer();

    await importEntries([{ ...entry, ...fields }]);

    expect((await listCases()).at(-1)).toMatchObject(expectedCase);
    expect(await getBalance()).toBe('0.00');
  });

  it('opens one case for a file that stays unreadable', async () => {
    await bank.deliverFile('broken.xml', '<Document>');
    clock.freezeAt(new Date(Date.now() + 61_000));

    await importFiles();
    await importFiles();

    expect((await listCases()).filter(({ type }) => type === 'unreadable_statement')).toMatchObject(
      [{ details: { fileName: 'broken.xml' } }],
    );
  });
});
