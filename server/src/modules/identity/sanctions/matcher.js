import { compareNames, countOmittedWords } from '../../../utils/names/comparison.js';
import { parseName } from '../../../utils/names/segments.js';
import { createNameIndex } from './nameIndex.js';

// Two names that differ match only if their shared words outweigh the differences. A word weighs
// less the shorter it is and the more entries have it, so "Mohamed Ali" needs a closer match
// than "Callixte Mbarushimana".
const MINIMUM_WORD_WEIGHT = 1;
const MAXIMUM_WORD_WEIGHT = 8;
const WEIGHT_PER_LETTER = 1.2;

const BASE_COST = 3;
const OMITTED_WORD_COST = 1;
// People leave out a middle name far more often than their first or last.
const OMITTED_OUTER_WORD_COST = 3;

/** Returns a function that lists `{ entry, listedName }` for each of `entries` that a name matches. */
export function createMatcher(entries) {
  const listedNames = entries.flatMap((entry) =>
    entry.names.map((name) => ({ ...parseName(name.text), ...name, entry })),
  );
  const listCandidates = createNameIndex(listedNames);
  const entriesBySound = groupEntriesBySound(listedNames);

  return function findMatches(text) {
    const name = parseName(text);
    const matches = listCandidates(name)
      .map((listedName) => ({ listedName, cost: getMatchCost(name, listedName, entriesBySound) }))
      .filter(({ cost }) => cost !== null)
      .sort((left, right) => left.cost - right.cost)
      .map(({ listedName }) => ({ entry: listedName.entry, listedName: listedName.text }));

    const isClosestOfEntry = (match) =>
      matches.find(({ entry }) => entry === match.entry) === match;
    return matches.filter(isClosestOfEntry);
  };
}

/** Returns the cost of the differences between two names, or null if they do not match. */
function getMatchCost(name, listedName, entriesBySound) {
  const comparison = compareNames(name, listedName);
  if (!comparison) return null;

  const { firstMask, secondMask } = comparison;
  const cost =
    comparison.cost + getOmissionCost(name, firstMask) + getOmissionCost(listedName, secondMask);
  // A weak alias, such as a nickname, matches only in full, and never as one word.
  if (listedName.isWeak) return cost === 0 && listWords(listedName).length > 1 ? cost : null;
  if (cost === 0) return cost;

  const weight = listWords(listedName)
    .filter(({ mask }) => mask & secondMask)
    .reduce((sum, word) => sum + getWordWeight(word, entriesBySound.get(word.sound).size), 0);
  return weight >= BASE_COST + cost ? cost : null;
}

function getOmissionCost(name, pairedMask) {
  const words = listWords(name);
  const omittedOuterWords = [words[0], words.at(-1)].filter(({ mask }) => !(mask & pairedMask));
  return (
    OMITTED_WORD_COST * countOmittedWords(name, pairedMask) +
    OMITTED_OUTER_WORD_COST * omittedOuterWords.length
  );
}

function getWordWeight({ spelling }, entryCount) {
  const rarityWeight = MAXIMUM_WORD_WEIGHT - Math.log2(entryCount);
  return Math.max(MINIMUM_WORD_WEIGHT, Math.min(rarityWeight, WEIGHT_PER_LETTER * spelling.length));
}

function listWords({ segments, requiredMask }) {
  return segments.filter(({ isJoined, mask }) => !isJoined && mask & requiredMask);
}

function groupEntriesBySound(listedNames) {
  const entriesBySound = new Map();
  for (const listedName of listedNames) {
    for (const { sound } of listWords(listedName)) {
      entriesBySound.set(sound, (entriesBySound.get(sound) ?? new Set()).add(listedName.entry));
    }
  }
  return entriesBySound;
}
