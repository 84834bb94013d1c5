import { readPage } from '../../../db/paging.js';
import { findUser } from '../../identity/users/service.js';
import { insertNote, selectNotes } from './repository.js';
import { omitSequence } from './responses.js';
import { assertOtherAccount } from './staffActions.js';

export function listNotes(context, { customerId, ...pageQuery }) {
  return readPage(
    pageQuery,
    (range) => selectNotes(context, { customerId, ...range }),
    omitSequence,
  );
}

export async function addNote(context, { operatorId, customerId, text }) {
  assertOtherAccount(await findUser(context, customerId), operatorId);
  await insertNote(context, { customerId, authorId: operatorId, text: text.trim() });
}
