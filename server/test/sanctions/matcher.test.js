import { describe, expect, it } from 'vitest';
import { INVENTED_ENTRIES } from '../../dev/sanctionsList.js';
import { createMatcher } from '../../src/modules/identity/sanctions/matcher.js';

const createEntry = (text) => ({ reference: text, names: [{ text, isWeak: false }] });

function listReferences(entries, name) {
  return createMatcher(entries)(name).map(({ entry }) => entry.reference);
}

describe('createMatcher', () => {
  it.each([
    ['another word order', 'MARZIPANOV, Zoltan Ferenc', '9001'],
    ['a missing middle name', 'Zoltan Marzipanov', '9001'],
    ['an added middle name', 'Theodule Pierre Okonkwara', '9002'],
    ['joined words', 'ZoltanMarzipanov', '9001'],
    ['a split word', 'Theodule Okon Kwara', '9002'],
    ['a typing error', 'Zoltan Marzpianov', '9001'],
    ['digits for letters', 'Z0ltan Marz1panov', '9001'],
    ['an alias', 'Zoltan Kestreli', '9001'],
    ['another legal form', 'Vulgaria Freight Ltd', '9003'],
  ])('finds an entry despite %s', (_difference, name, reference) => {
    expect(listReferences(INVENTED_ENTRIES, name)).toEqual([reference]);
  });

  it.each([
    ['a relative', 'Irina Marzipanov'],
    ['another middle name', 'Zoltan Gabor Marzipanov'],
    ['one word of a name', 'Marzipanov'],
    ['a nickname', 'Kestrel'],
    ['text without letters', '…'],
  ])('passes %s', (_description, name) => {
    expect(listReferences(INVENTED_ENTRIES, name)).toEqual([]);
  });

  it('needs more of a name whose words many entries have', () => {
    const entry = createEntry('Amara Toure Diabate');
    const namesakes = Array.from({ length: 40 }, (_item, index) =>
      createEntry(`Amara Toure ${1000 + index}`),
    );

    expect(listReferences([entry], 'Amara Toure')).toEqual([entry.reference]);
    expect(listReferences([entry, ...namesakes], 'Amara Toure')).toEqual([]);
    expect(listReferences([entry, ...namesakes], 'Diabate Amara Toure')).toEqual([entry.reference]);
  });
});
