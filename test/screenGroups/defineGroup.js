import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const listTestFiles = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => /\.test\.jsx?$/.test(path))
    .sort();

/** Defines the tests of an equal share of test/screens/. Each file is in exactly one group. */
export function defineGroup(groupPath) {
  const groupNames = listTestFiles(__dirname);
  const groupIndex = groupNames.indexOf(basename(groupPath));
  const paths = listTestFiles(`${__dirname}/../screens`).filter(
    (_path, index) => index % groupNames.length === groupIndex,
  );

  describe.each(paths)('%s', (path) => {
    require(`../screens/${path}`);
  });
}
