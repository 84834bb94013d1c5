import { describe, expect, it } from 'vitest';
import { isSameName, isSameSpelling } from '../../src/utils/names/comparison.js';

describe('isSameName', () => {
  it.each([
    ['word order and a title', 'MRS WANJIRU, GRACE', 'Grace Wanjiru'],
    ['an initial', 'G Wanjiru', 'Grace Njeri Wanjiru'],
    ['joined words', 'Abdulrahman Diallo', 'Abdul Rahman Diallo'],
    ['a typing error', 'Grace Wanjriu', 'Grace Wanjiru'],
    ['romanisation', 'Mouhamed Cheikh Sow', 'Muhammad Sheikh Sow'],
    ['the script', 'Ирина Петрова', 'Irina Petrova'],
  ])('ignores %s', (_difference, firstName, secondName) => {
    expect(isSameName(firstName, secondName)).toBe(true);
  });

  it.each([
    ['Joseph Wanjiru', 'Grace Wanjiru'],
    ['J Wanjiru', 'Grace Wanjiru'],
    ['Grace Njeri Wanjiru', 'Grace Akinyi Wanjiru'],
    ['Ben Smith', 'John Smith'],
    ['', ''],
  ])('tells %j from %j', (firstName, secondName) => {
    expect(isSameName(firstName, secondName)).toBe(false);
  });
});

describe('isSameSpelling', () => {
  it.each([
    ['Grace Wanjiru', 'WANJIRU GRACE'],
    ['Grace Wanjiru', 'Grace Njeri Wanjiru'],
    ['N’Guessan Kouamé-Traoré', 'NGUESSAN KOUAME TRAORE'],
    ['N´Guessan Kouamé', 'NGUESSAN KOUAME'],
    ['Amina', 'AMINA'],
  ])('matches %j with %j', (typedName, accountName) => {
    expect(isSameSpelling(typedName, accountName)).toBe(true);
  });

  it.each([
    ['Grace Wanjiru', 'Joseph Kamau'],
    ['Grace Wanjiru', 'Grace Kamau'],
    ['Grace', 'Grace Kamau'],
    ['Mario Rossi', 'Maria Rossi'],
  ])('does not match %j with %j', (typedName, accountName) => {
    expect(isSameSpelling(typedName, accountName)).toBe(false);
  });
});
