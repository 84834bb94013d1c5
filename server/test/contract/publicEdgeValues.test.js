import { describe, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { publicCases } from './cases/index.js';
import { expectNoServerError, listFieldCases } from './edgeValues.js';

const server = await startTestServer();

describe('an edge value in any field of a public request', () => {
  it.each(listFieldCases(publicCases))(
    '$name causes no server error through $fieldName',
    (fieldCase) => expectNoServerError(server, fieldCase),
  );
});
