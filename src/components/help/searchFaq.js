import { foldText } from '../../utils/foldText';

function splitWords(text) {
  // "M-Pesa" and "e-mail" are also written without their hyphen.
  const foldedText = foldText(text.replace(/['’]/g, ' ')).replace(/\b([a-z])-/g, '$1');
  return foldedText.match(/[a-z\d]+/g) ?? [];
}

const removeInflection = (word) => word.replace(/(...)(s|es|ed|ing)$/, '$1');

function countMatches(terms, text) {
  const words = splitWords(text);
  return terms.filter((term) => words.some((word) => word.startsWith(term))).length;
}

/**
 * Returns the entries that contain the most words of `searchText`, so that a whole typed question
 * finds its answer. An entry whose question or keywords match comes first.
 *
 * @param {{ searchText: string, stopWords: string }} options `stopWords` are ignored.
 */
export function searchFaq(entries, { searchText, stopWords }) {
  const ignoredWords = splitWords(stopWords);
  const terms = splitWords(searchText)
    .filter((word) => word.length > 1 && !ignoredWords.includes(word))
    .map(removeInflection);
  if (terms.length === 0) return entries;

  const results = entries.map((entry) => ({
    entry,
    matchCount: countMatches(terms, `${entry.question} ${entry.keywords} ${entry.answer}`),
    rank: countMatches(terms, entry.question) + countMatches(terms, entry.keywords),
  }));
  const requiredCount = Math.max(1, ...results.map(({ matchCount }) => matchCount));
  return results
    .filter(({ matchCount }) => matchCount === requiredCount)
    .sort((first, second) => second.rank - first.rank)
    .map(({ entry }) => entry);
}
