import { describe, expect, it } from 'vitest';
import { parseStatement } from '../../src/gateways/bank/camt.js';
import { renderStatement } from './mocks/bankMock.js';

const PAYMENT = { amount: '250.5', payerName: "N'Diaye & Co", paymentReference: '0012' };
const ENTRY = { ...PAYMENT, bankReference: '000123' };
const XML = renderStatement([ENTRY]);

const parsePayments = (xml) => parseStatement(xml)[0].payments;

describe('parseStatement', () => {
  it.each([
    ['a version 8 notification', XML],
    ['a version 2 statement', renderStatement([ENTRY], { isEndOfDay: true })],
    ['a file with a byte order mark', `\uFEFF${XML}`],
    ['a file with a namespace prefix', XML.replace(/<(\/?)(?=[A-Z])/g, '<$1camt:')],
  ])('reads a credit in %s', (_name, xml) => {
    expect(parseStatement(xml)).toEqual([
      {
        bankReference: '000123',
        isReferenceDerived: false,
        amount: '250.5',
        currency: 'AUD',
        isCredit: true,
        isReversal: false,
        payments: [{ ...PAYMENT, bankReference: null }],
      },
    ]);
  });

  it('omits an entry that is not booked', () => {
    const xml = renderStatement([{ ...ENTRY, bankReference: 'P1', status: 'PDNG' }, ENTRY]);

    expect(parseStatement(xml)).toMatchObject([{ bankReference: '000123' }]);
  });

  it('reads every report of a file', () => {
    expect(parseStatement(XML.replace(/<Ntfctn>.*<\/Ntfctn>/s, '$&$&'))).toHaveLength(2);
  });

  it('joins every field in which a payer can type', () => {
    const xml = XML.replace('NOTPROVIDED', 'fourth').replace(
      '</RmtInf>',
      '<Ustrd>second</Ustrd><Strd><CdtrRefInf><Ref>third</Ref></CdtrRefInf></Strd></RmtInf>',
    );

    expect(parsePayments(xml)[0].paymentReference).toBe('0012 second third fourth');
  });

  it.each([
    ['501', [PAYMENT, PAYMENT]],
    ['500', [{ amount: '500', payerName: null }]],
  ])('splits a batch of %s only if its items add up', (amount, expectedPayments) => {
    const xml = renderStatement([{ ...ENTRY, amount, payments: [PAYMENT, PAYMENT] }]);

    expect(parsePayments(xml)).toMatchObject(expectedPayments);
  });

  it('derives different references for equal entries that have none', () => {
    const [first, second] = parseStatement(renderStatement([PAYMENT, PAYMENT]));

    expect(first.isReferenceDerived).toBe(true);
    expect(first.bankReference).not.toBe(second.bankReference);
  });

  it.each([
    ['a truncated file', XML.slice(0, -5), /Missing end tag/],
    ['a document type', XML.replace('<Document', '<!DOCTYPE Document><Document'), /document type/],
    ['another message', '<Document><CstmrCdtTrfInitn/></Document>', /not a camt/],
    ['a negative amount', XML.replace('250.5', '-1'), /no valid Amt/],
    ['a fraction of a cent', XML.replace('250.5', '0.001'), /no valid Amt/],
  ])('refuses %s', (_name, xml, expectedMessage) => {
    expect(() => parseStatement(xml)).toThrow(expectedMessage);
  });
});
