import { describe, expect, it } from 'vitest';
import { normalizeIdentity } from '../../src/modules/identity/kyc/identity.js';
import { buildKycRequest } from '../support/kyc.js';

function normalizeFields(overrides, today = '2026-06-01') {
  return normalizeIdentity(buildKycRequest(overrides), today);
}

function normalizeAddress(overrides) {
  return normalizeFields({ address: { ...buildKycRequest().address, ...overrides } }).address;
}

const matchCode = (code) => expect.objectContaining({ code });

describe('legal name', () => {
  it.each([
    'N’Guessan Kouamé-Traoré',
    "Ng'ang'a",
    'Amina',
    'Ọlá Adébáyọ̀',
    'N´Guessan',
    'Ali s/o Omar',
  ])('accepts %j unchanged', (legalName) => {
    expect(normalizeFields({ legalName }).legalName).toBe(legalName);
  });

  it.each(['<b>x</b>', '=1+1', ' '])('refuses %j', (legalName) => {
    expect(() => normalizeFields({ legalName })).toThrow(matchCode('invalid_legal_name'));
  });
});

describe('date of birth', () => {
  it('accepts the 18th birthday', () => {
    expect(normalizeFields({ dob: '2008-06-01' }).dob).toBe('2008-06-01');
  });

  it('refuses the day before the 18th birthday', () => {
    expect(() => normalizeFields({ dob: '2008-06-02' })).toThrow(matchCode('underage'));
  });

  it('refuses a leap-day birth on 28 February of the 18th year', () => {
    expect(() => normalizeFields({ dob: '2008-02-29' }, '2026-02-28')).toThrow(
      matchCode('underage'),
    );
  });

  it.each(['2026-06-02', '1890-01-01'])('refuses the impossible date %s', (dob) => {
    expect(() => normalizeFields({ dob })).toThrow(matchCode('invalid_dob'));
  });
});

describe('address', () => {
  it.each([
    'PO Box 12',
    'p.o. box 12',
    'POBox12',
    'GPO Box 4',
    'Post Office Box 9',
    'Box 7',
    'Locked Bag 5',
    'c/o Ali, P O Box 3',
    'Parcel Locker 10012',
    'Parcel Collect 10001 23456',
    'P.O.B. 12',
    'PMB 5',
    'P0 Box 3',
    'PO Bx 3',
    'LPO Box 4',
    'PO Bag 4',
    'Post-Office Box 3',
    'Postbox 8',
    'Locked-Bag 4',
    'C/- Post Office',
  ])('refuses %j', (line1) => {
    expect(() => normalizeAddress({ line1 })).toThrow(matchCode('street_address_required'));
  });

  it.each([
    '4 Box Road',
    '2/18 Post Office Lane',
    '7 Box Hill Crescent',
    '5 Postbox Lane',
    '9 Pobke Street',
  ])('accepts %j', (line1) => {
    expect(normalizeAddress({ line1 }).line1).toBe(line1);
  });

  it('names a blank suburb', () => {
    expect(() => normalizeAddress({ suburb: ' ' })).toThrow(matchCode('suburb_required'));
  });

  it.each([
    ['NSW', '0000'],
    ['TAS', '2148'],
    ['NSW', '2600'],
  ])('refuses %s %s', (state, postcode) => {
    expect(() => normalizeAddress({ state, postcode })).toThrow(matchCode('invalid_postcode'));
  });

  it.each([
    ['NT', '0800'],
    ['ACT', '2913'],
    ['ACT', '2620'],
    ['NSW', '2620'],
    ['NSW', '3644'],
    ['WA', '0872'],
  ])('accepts %s %s', (state, postcode) => {
    expect(normalizeAddress({ state, postcode })).toMatchObject({ state, postcode });
  });
});

describe('document number', () => {
  it('drops separators and letter case', () => {
    expect(normalizeFields({ docNumber: ' pa 123-4567' }).docNumber).toBe('PA1234567');
  });

  it.each(['123', 'PA#1234567'])('refuses %j', (docNumber) => {
    expect(() => normalizeFields({ docNumber })).toThrow(matchCode('invalid_doc_number'));
  });
});

it('reports every invalid field at once', () => {
  const address = { line1: 'PO Box 1', suburb: 'Hobart', state: 'TAS', postcode: '2148' };
  const codes = ['invalid_legal_name', 'street_address_required', 'invalid_postcode'];

  expect(() => normalizeFields({ legalName: 'R2D2', address })).toThrow(
    expect.objectContaining({ params: { field: 'legalName', fieldErrors: codes.map(matchCode) } }),
  );
});
