import { createResultFinder } from '../../../utils/lostResponses';

/** Creates the `findResult` of a form that adds `text` to a case's `notes` or `messages`. */
export function createTextFinder(caseQuery, listName) {
  const knownItemCount = caseQuery.currentData[listName].length;
  return ({ text }) =>
    createResultFinder(caseQuery, (staffCase) =>
      staffCase[listName].slice(knownItemCount).some((item) => item.text === text.trim()),
    )();
}
