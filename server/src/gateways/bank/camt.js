import { parseXml, XmlDocumentType, XmlElement } from '@rgrove/parse-xml';
import { Big, isWholeMinorUnits, sumAmounts } from '../../utils/amounts.js';
import { hashText } from '../../utils/hashing.js';
import { normalizeText } from '../../utils/text.js';

const REPORT_PATHS = ['BkToCstmrStmt/Stmt', 'BkToCstmrDbtCdtNtfctn/Ntfctn'];
const AMOUNT_PATTERN = /^\d{1,18}(\.\d{1,5})?$/;
// The schema's limit for a name.
const MAXIMUM_TEXT_LENGTH = 140;

/** Returns the booked entries of a camt.053 or camt.054 file, or throws the reason it is unreadable. */
export function parseStatement(xml) {
  const document = parseXml(xml, { preserveDocumentType: true });
  if (document.children.some((node) => node instanceof XmlDocumentType)) {
    throw new Error('The file has a document type declaration');
  }
  const reports = findElements(document.root, ...REPORT_PATHS);
  if (reports.length === 0) throw new Error('The file is not a camt.053 or camt.054 document');

  return reports.flatMap(parseReport);
}

function parseReport(report) {
  const occurrenceCounts = new Map();

  // Equal entries without a reference are told apart by their order in the report.
  function deriveReference(element, entry) {
    const hash = hashText(JSON.stringify([findText(element, 'BookgDt'), entry]));
    occurrenceCounts.set(hash, (occurrenceCounts.get(hash) ?? 0) + 1);
    return `${hash.slice(0, 16)}-${occurrenceCounts.get(hash)}`;
  }

  return findElements(report, 'Ntry')
    .filter((element) => findText(element, 'Sts/Cd', 'Sts') === 'BOOK')
    .map((element) => {
      const entry = parseEntry(element);
      return {
        ...entry,
        bankReference: entry.bankReference ?? deriveReference(element, entry),
        isReferenceDerived: entry.bankReference === null,
      };
    });
}

function parseEntry(element) {
  const money = parseMoney(element, 'Amt');
  const direction = findText(element, 'CdtDbtInd');
  if (!money || !['CRDT', 'DBIT'].includes(direction)) {
    throw new Error('An entry has no valid Amt or CdtDbtInd');
  }

  const payments = parsePayments(element, { ...money, direction });
  return {
    ...money,
    bankReference: findText(element, 'AcctSvcrRef') ?? payments[0].bankReference,
    isCredit: direction === 'CRDT',
    isReversal: ['true', '1'].includes(findText(element, 'RvslInd')),
    payments,
  };
}

/** A batch whose items do not add up to its entry is one payment without a payer. */
function parsePayments(element, { amount, currency, direction }) {
  const details = findElements(element, 'NtryDtls/TxDtls');
  const isBatch = details.length > 1 || Number(findText(element, 'NtryDtls/Btch/NbOfTxs')) > 1;
  if (details.length === 1 && !isBatch) return [parsePayment(details[0], amount)];

  const amounts = details.map((item) => {
    const money = parseMoney(item, 'Amt', 'AmtDtls/TxAmt/Amt');
    const isSameDirection = (findText(item, 'CdtDbtInd') ?? direction) === direction;
    return isSameDirection && money?.currency === currency ? money.amount : null;
  });
  const isBalanced =
    details.length > 0 &&
    amounts.every(Boolean) &&
    sumAmounts(amounts.map((text) => new Big(text))).eq(amount);

  return isBalanced
    ? details.map((item, index) => parsePayment(item, amounts[index]))
    : [{ amount, bankReference: null, payerName: null, paymentReference: null }];
}

function parsePayment(element, amount) {
  const texts = listTexts(element, 'RmtInf/Ustrd', 'RmtInf/Strd/CdtrRefInf/Ref', 'Refs/EndToEndId');
  return {
    amount,
    bankReference: findText(element, 'Refs/AcctSvcrRef'),
    payerName: findText(element, 'RltdPties/Dbtr/Pty/Nm', 'RltdPties/Dbtr/Nm'),
    paymentReference: texts.filter((text) => text !== 'NOTPROVIDED').join(' ') || null,
  };
}

/** Returns `{ amount, currency }`, or null unless the first of `paths` holds a valid amount. */
function parseMoney(parent, ...paths) {
  const [element] = findElements(parent, ...paths);
  const text = element?.text.trim();
  const currency = element?.attributes.Ccy;
  if (!AMOUNT_PATTERN.test(text) || !/^[A-Z]{3}$/.test(currency)) return null;

  const amount = new Big(text);
  if (currency === 'AUD' && !isWholeMinorUnits(amount, currency)) return null;
  return { amount: amount.toFixed(), currency };
}

function findText(parent, ...paths) {
  return listTexts(parent, ...paths)[0]?.slice(0, MAXIMUM_TEXT_LENGTH) ?? null;
}

function listTexts(parent, ...paths) {
  return findElements(parent, ...paths)
    .map((element) => normalizeText(element.text))
    .filter(Boolean);
}

/** Each path is local names joined by slashes, so it matches under any namespace prefix. */
function findElements(parent, ...paths) {
  const findChildren = (elements, localName) =>
    elements
      .flatMap((element) => element.children)
      .filter((node) => node instanceof XmlElement && node.name.split(':').at(-1) === localName);

  return paths.flatMap((path) => path.split('/').reduce(findChildren, [parent]));
}
