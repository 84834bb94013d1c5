import { describe, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { resourceCases } from './cases/index.js';
import { expectNoServerError, listFieldCases } from './edgeValues.js';

const server = await startTestServer();

describe("an edge value in any field of a request about a caller's resource", () => {
  it.each(listFieldCases(resourceCases))(
    '$name causes no server error through $fieldName',
    (fieldCase) => expectNoServerError(server, fieldCase),
  );
});
