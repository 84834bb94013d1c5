import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { allCases } from './cases/index.js';
import { dumpRows } from './databaseRows.js';
import { listFields, replaceField } from './fields.js';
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

/** Values that pass the schema of some fields, and so reach the code behind the validator. */
const EDGE_TEXTS = [
  ...['', ' ', '\u200E', '😀', 'constructor', '__proto__', `'"\\%{}$1`, 'ZZ', 'AU', 'SN'],
  ...['0', '1', '0.01', '0.00000001', '999999999999', '999999999999999'],
  ...['0001-01-01', '9999-12-31', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];

function listEdgeValues({ location, schema }) {
  const { enum: choices, minimum, maximum, maxLength } = schema;
  const limitValues = [minimum, maximum, maxLength && '9'.repeat(maxLength)];
  return [
    ...(choices ?? EDGE_TEXTS),
    ...limitValues.filter((value) => value !== undefined),
    ...(location === 'body' ? [undefined, null, {}] : []),
  ];
}

const describeValue = ({ keys }, value) =>
  `${keys.join('.')} = ${JSON.stringify(value)}`.slice(0, 80);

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

describe('an edge value in any field', () => {
  const fieldCases = casesWithFields.flatMap((testCase) =>
    testCase.fields.map((field) => ({ ...testCase, field, fieldName: field.keys.join('.') })),
  );

  it.each(fieldCases)('$name causes no server error through $fieldName', async (testCase) => {
    const { field } = testCase;
    let request = await prepareRequest(server, testCase);

    for (const value of listEdgeValues(field)) {
      const { status, ok } = await sendRequest(replaceField(request, field, value));

      expect.soft(status, describeValue(field, value)).toBeLessThan(500);
      // A successful write can consume its resource, which would hide the next value from the code.
      if (ok && request.operation.method !== 'get')
        request = await prepareRequest(server, testCase);
    }
  });
});
