import { randomUUID } from 'node:crypto';
import { createBankRouter } from './bankRouter.js';

const ACCOUNT_DETAILS = {
  accountName: 'Boab Client Funds',
  payId: 'deposits@boab.test',
  bsb: '062999',
  accountNumber: '10203040',
};

export function createFakeBankGateway({ clock }) {
  const unreadStatements = new Map();

  function addStatement(entries) {
    const id = randomUUID();
    const name = `camt054-${id.slice(0, 8)}.xml`;
    unreadStatements.set(id, { id, name, modifiedAt: clock.now(), entries, failureReason: null });
  }

  function addEntry({ amountAud: amount, isReversal = false, ...fields }) {
    const { bankReference = randomUUID(), payerName = null, paymentReference = null } = fields;
    const payments = [{ amount, bankReference: null, payerName, paymentReference }];
    const entry = { bankReference, isReferenceDerived: false, amount, currency: 'AUD', payments };
    addStatement([{ ...entry, isCredit: !isReversal, isReversal }]);
  }

  return {
    getAccountDetails: async () => ACCOUNT_DETAILS,
    async *readStatements() {
      yield* [...unreadStatements.values()];
    },
    async archiveStatement({ id }) {
      unreadStatements.delete(id);
    },

    bankRouter: createBankRouter({ accountDetails: ACCOUNT_DETAILS, addEntry }),
    addEntry,
  };
}
