import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { allCases } from './cases/index.js';
import { dumpRows } from './databaseRows.js';
import { describeValue, listFields, replaceField } from './fields.js';
import { getOperation } from './operations.js';
import { prepareRequest, sendRequest } from './requests.js';

const server = await startTestServer();

const OVERLONG_TEXT = '9'.repeat(5000);
const NUL_TEXT = 'a\0b';

/** Values that no field accepts. */
const MALFORMED_VALUES = {
  header: [OVERLONG_TEXT],
  path: [OVERLONG_TEXT, NUL_TEXT],
  query: [OVERLONG_TEXT, NUL_TEXT, ['1', '2']],
  body: [OVERLONG_TEXT, NUL_TEXT, '\ud800', -1.5, ['1']],
};

const casesWithFields = allCases
  .map((testCase) => ({ ...testCase, fields: listFields(getOperation(testCase.name)) }))
  .filter(({ fields }) => fields.length > 0);

describe('a malformed value in any field', () => {
  it.each(casesWithFields)(
    '$name responds with 400, names the field and changes nothing',
    async (testCase) => {
      const request = await prepareRequest(server, testCase);
      const expectedRows = await dumpRows(server.context);

      for (const field of testCase.fields) {
        for (const value of MALFORMED_VALUES[field.location]) {
          const { status, body } = await sendRequest(replaceField(request, field, value));

          expect
            .soft({ status, field: body.params?.field?.toLowerCase() }, describeValue(field, value))
            .toEqual({ status: 400, field: field.keys.join('.').toLowerCase() });
        }
      }
      expect(await dumpRows(server.context)).toEqual(expectedRows);
    },
  );
});
