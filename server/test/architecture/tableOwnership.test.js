import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

const MODULES_URL = new URL('../../src/modules/', import.meta.url);
const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);

function readFiles(directoryUrl, extension) {
  return readdirSync(directoryUrl, { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ path, text: readFileSync(new URL(path, directoryUrl), 'utf8') }));
}

const sourceFiles = readFiles(MODULES_URL, '.js');
const tableNames = readFiles(MIGRATIONS_URL, '.sql')
  .flatMap(({ text }) => [...text.matchAll(/CREATE (?:UNLOGGED )?TABLE (\w+)/g)])
  .map(([, tableName]) => tableName);

function listModulesMatching(pattern) {
  const paths = sourceFiles.filter(({ text }) => pattern.test(text)).map(({ path }) => path);
  return [...new Set(paths.map((path) => path.split('/').slice(0, 2).join('/')))];
}

describe('table ownership', () => {
  it.each(tableNames.filter((name) => name !== 'users'))('no two modules query %s', (tableName) => {
    const [, ...otherModules] = listModulesMatching(
      new RegExp(`(FROM|JOIN|INTO|UPDATE) ${tableName}\\b`),
    );

    expect(otherModules).toEqual([]);
  });

  it('only the users module writes to users', () => {
    expect(listModulesMatching(/(DELETE FROM|INTO|UPDATE) users\b/)).toEqual(['identity/users']);
  });
});
