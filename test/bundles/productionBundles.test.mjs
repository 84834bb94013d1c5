import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

const MAXIMUM_BUNDLE_BYTES = 7_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;

  describe(`the production ${platform} bundle`, () => {
    it('contains nothing from dev/, test/ or server/', () => {
      const { sources } = readJson(`${bundlePath}.map`);

      assert.ok(sources.includes('/src/App.jsx'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|server)\//.test(source)),
        [],
      );
    });

    it('is at most 7 MB', (context) => {
      const { size } = statSync(bundlePath);
      context.diagnostic(`${bundlePath}: ${size} bytes`);

      assert.ok(size <= MAXIMUM_BUNDLE_BYTES, `size ${size} exceeds ${MAXIMUM_BUNDLE_BYTES} bytes`);
    });
  });
}
