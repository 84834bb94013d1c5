import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import escapeHtml from 'escape-html';

/** Creates the directory to which a bank delivers its statements. */
export async function startBankMock() {
  const directory = await mkdtemp(join(tmpdir(), 'boab-bank-'));
  return {
    directory,
    environment: {
      BANK_STATEMENT_DIRECTORY: directory,
      BANK_ACCOUNT_NAME: 'Boab Client Funds',
      BANK_PAYID: 'deposits@boab.test',
      BANK_BSB: '062-999',
      BANK_ACCOUNT_NUMBER: '10203040',
    },
    deliverFile: (name, text) => writeFile(join(directory, name), text),
    hasUnreadFiles: async () => (await readdir(directory)).some((name) => name.endsWith('.xml')),
    close: () => rm(directory, { recursive: true }),
  };
}

/** Renders `entries` as a version 8 camt.054 notification, or a version 2 camt.053 statement. */
export function renderStatement(entries, { isEndOfDay = false } = {}) {
  const [schema, message, report] = isEndOfDay
    ? ['053.001.02', 'BkToCstmrStmt', 'Stmt']
    : ['054.001.08', 'BkToCstmrDbtCdtNtfctn', 'Ntfctn'];
  const body = entries.map((entry) => renderEntry(entry, isEndOfDay)).join('');

  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.${schema}">
  <${message}><${report}>${body}</${report}></${message}>
</Document>`;
}

/** An entry without `payments` has one, with its own `payerName` and `paymentReference`. */
function renderEntry(entry, isVersion2) {
  const { currency = 'AUD', direction = 'CRDT', status = 'BOOK', isReversal = false } = entry;
  const { amount, bankReference, payments = [{ ...entry, bankReference: null }] } = entry;
  const details = payments.map((payment) => renderPayment({ currency, ...payment }, isVersion2));

  return `<Ntry>
    <Amt Ccy="${currency}">${amount}</Amt>
    <CdtDbtInd>${direction}</CdtDbtInd>
    <RvslInd>${isReversal}</RvslInd>
    <Sts>${isVersion2 ? status : `<Cd>${status}</Cd>`}</Sts>
    <BookgDt><Dt>2026-06-01</Dt></BookgDt>
    ${renderText('AcctSvcrRef', bankReference)}
    <NtryDtls>${details.join('')}</NtryDtls>
  </Ntry>`;
}

function renderPayment(
  { amount, currency, bankReference, payerName, paymentReference },
  isVersion2,
) {
  const money = `<Amt Ccy="${currency}">${amount}</Amt>`;
  const name = renderText('Nm', payerName);

  return `<TxDtls>
    <Refs>${renderText('AcctSvcrRef', bankReference)}<EndToEndId>NOTPROVIDED</EndToEndId></Refs>
    ${isVersion2 ? `<AmtDtls><TxAmt>${money}</TxAmt></AmtDtls>` : money}
    <RltdPties><Dbtr>${isVersion2 ? name : `<Pty>${name}</Pty>`}</Dbtr></RltdPties>
    <RmtInf>${renderText('Ustrd', paymentReference)}</RmtInf>
  </TxDtls>`;
}

function renderText(tag, text) {
  return text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';
}
