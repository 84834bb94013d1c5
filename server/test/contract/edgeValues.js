import { expect } from 'vitest';
import { describeValue, listFields, replaceField } from './fields.js';
import { getOperation } from './operations.js';
import { prepareRequest, sendRequest } from './requests.js';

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

/** Returns a copy of each of `cases` for each of its operation's fields. */
export function listFieldCases(cases) {
  return cases.flatMap((testCase) =>
    listFields(getOperation(testCase.name)).map((field) => ({
      ...testCase,
      field,
      fieldName: field.keys.join('.'),
    })),
  );
}

/** Sends the request of `fieldCase` with each edge value in its field. */
export async function expectNoServerError(server, fieldCase) {
  const { field } = fieldCase;
  let request;

  for (const value of listEdgeValues(field)) {
    request ??= await prepareRequest(server, fieldCase);
    const { status, ok } = await sendRequest(replaceField(request, field, value));

    expect.soft(status, describeValue(field, value)).toBeLessThan(500);
    // A successful write can consume its resource, which would hide the next value from the code.
    if (ok && request.operation.method !== 'get') request = undefined;
  }
}
