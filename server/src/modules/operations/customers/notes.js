import { readPage } from '../../../db/paging.js';
import { insertNote, selectNotes } from './repository.js';
import { omitSequence } from './responses.js';
import { loadCustomer } from './service.js';

export function listNotes(context, { customerId, ...pageQuery }) {
  return readPage(
    pageQuery,
    (range) => selectNotes(context, { customerId, ...range }),
    omitSequence,
  );
}

export async function addNote(context, { operatorId, customerId, text }) {
  await loadCustomer(context, customerId);
  await insertNote(context, { customerId, authorId: operatorId, text: text.trim() });
}
