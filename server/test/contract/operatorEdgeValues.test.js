import { describe, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { operatorCases } from './cases/index.js';
import { expectNoServerError, listFieldCases } from './edgeValues.js';

const server = await startTestServer();

describe("an edge value in any field of an operator's request", () => {
  it.each(listFieldCases(operatorCases))(
    '$name causes no server error through $fieldName',
    (fieldCase) => expectNoServerError(server, fieldCase),
  );
});
