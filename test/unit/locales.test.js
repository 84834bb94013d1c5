import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as en from '../../src/locales/en';
import * as fr from '../../src/locales/fr';

function flattenTranslations(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

/** Returns the first capture group of each match of `pattern` in the files that `filePattern` selects. */
function findInFiles(directory, filePattern, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePattern.test(filePath))
    .flatMap((filePath) => [
      ...readFileSync(path.join(directory, filePath), 'utf8').matchAll(pattern),
    ])
    .map((match) => match[1]);
}

const englishTexts = new Map(flattenTranslations(en));
const frenchTexts = new Map(flattenTranslations(fr));

describe('locales', () => {
  it('have the same keys in English and French', () => {
    expect([...frenchTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  it('translate every error code of the server', () => {
    const errorCodes = findInFiles('server/src', /errors\.js$/, /^ {2}(\w+): \{\s+status:/gm);

    expect(errorCodes).toContain('quote_expired');
    expect(errorCodes.filter((code) => !englishTexts.has(`errors.${code}`))).toEqual([]);
  });

  it('define every literal key that the app uses', () => {
    const usedKeys = findInFiles('src', /\.jsx?$/, /\bt\(\s*'([\w.]+)'/g);

    expect(usedKeys).toContain('common.retry');
    expect(
      usedKeys.filter((key) => !englishTexts.has(key) && !englishTexts.has(`${key}_other`)),
    ).toEqual([]);
  });

  it('never let French punctuation wrap onto its own line', () => {
    expect([...frenchTexts].filter(([, text]) => / [?!:;%»]|« /.test(text))).toEqual([]);
  });
});
