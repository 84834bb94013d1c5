import { distance } from 'fastest-levenshtein';
import { countWords, parseName } from './segments.js';

const COSTS = { romanisation: 1, vowels: 3, initial: 3, typingError: 4 };

const MAXIMUM_COST = 2 * COSTS.typingError;
// In shorter words, one letter or the vowels are all that tells two names apart.
const MINIMUM_TYPING_ERROR_LENGTH = 4;
const MINIMUM_VOWELS_LENGTH = 6;
const MINIMUM_TWO_ERRORS_LENGTH = 10;

/**
 * Whether two names plausibly denote one person, despite word order, accents, titles, initials, a
 * missing middle name, joined words, romanisation or a typing error.
 */
export function isSameName(firstName, secondName) {
  return compareNames(parseName(firstName), parseName(secondName)) !== null;
}

/**
 * Pairs every required word of one parsed name with a word of the other. Returns null if that
 * costs too much, or if one shared word is not the whole of both names.
 *
 * @returns `{ cost, firstMask, secondMask }`, where the masks are the paired words.
 */
export function compareNames(first, second) {
  const pairs = listSimilarSegments(first, second);
  const start = { cost: 0, firstMask: 0, secondMask: 0 };
  const alignments = [
    alignWords(start, { pairs, side: 'firstMask', requiredMask: first.requiredMask }),
    alignWords(start, { pairs, side: 'secondMask', requiredMask: second.requiredMask }),
  ];
  return getCheapest(alignments.filter((item) => item && hasEnoughWords(item, first, second)));
}

/** Like isSameName, but each shared word must have the same letters. */
export function isSameSpelling(firstName, secondName) {
  return compareNames(parseName(firstName), parseName(secondName))?.cost === 0;
}

export function countOmittedWords(name, pairedMask) {
  return countWords(name.requiredMask & ~pairedMask);
}

/** Whether at most one insertion, deletion, substitution or transposition separates two words. */
export function isWithinOneEdit(first, second) {
  let start = 0;
  while (start < first.length && first[start] === second[start]) start += 1;
  let [firstEnd, secondEnd] = [first.length, second.length];
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }

  if (firstEnd - start <= 1 && secondEnd - start <= 1) return true;
  const isTwoLetters = firstEnd - start === 2 && secondEnd - start === 2;
  return isTwoLetters && first[start] === second[start + 1] && first[start + 1] === second[start];
}

function listSimilarSegments(first, second) {
  const pairs = [];
  for (const left of first.segments) {
    for (const right of second.segments) {
      const cost = getSegmentCost(left, right);
      if (cost !== null) pairs.push({ cost, firstMask: left.mask, secondMask: right.mask });
    }
  }
  return pairs.sort((left, right) => left.cost - right.cost);
}

function getSegmentCost(left, right) {
  if (left.spelling === right.spelling) return 0;
  if (left.isJoined && right.isJoined) return null;
  if (left.hasInitial || right.hasInitial) {
    const isInitial = !left.isJoined && !right.isJoined && left.spelling[0] === right.spelling[0];
    return isInitial ? COSTS.initial : null;
  }
  return getSpellingCost(left, right);
}

function getSpellingCost(left, right) {
  if (left.sound === right.sound) return COSTS.romanisation;

  const length = Math.max(left.spelling.length, right.spelling.length);
  const lengthDifference = Math.abs(left.sound.length - right.sound.length);
  if (length < MINIMUM_TYPING_ERROR_LENGTH || lengthDifference > 2) return null;
  if (length >= MINIMUM_VOWELS_LENGTH && left.consonants === right.consonants) return COSTS.vowels;
  if (isWithinOneEdit(left.spelling, right.spelling)) return COSTS.typingError;
  if (length >= MINIMUM_VOWELS_LENGTH && isWithinOneEdit(left.sound, right.sound)) {
    return COSTS.typingError + COSTS.romanisation;
  }

  const isLongWord = length >= MINIMUM_TWO_ERRORS_LENGTH && !left.isJoined && !right.isJoined;
  return isLongWord && distance(left.spelling, right.spelling) <= 2 ? 2 * COSTS.typingError : null;
}

/**
 * Extends `alignment` until its `side` covers `requiredMask`. It takes the cheapest free pair
 * and never backtracks, so that the work stays bounded for any input.
 */
function alignWords(alignment, options) {
  const { pairs, side, requiredMask } = options;
  const unpairedMask = requiredMask & ~alignment[side];
  if (unpairedMask === 0) return alignment;

  const pair = pairs.find(
    (item) =>
      item[side] & unpairedMask &&
      !(item.firstMask & alignment.firstMask) &&
      !(item.secondMask & alignment.secondMask),
  );
  if (!pair || alignment.cost + pair.cost > MAXIMUM_COST) return null;

  const extended = {
    cost: alignment.cost + pair.cost,
    firstMask: alignment.firstMask | pair.firstMask,
    secondMask: alignment.secondMask | pair.secondMask,
  };
  return alignWords(extended, options);
}

function hasEnoughWords({ firstMask, secondMask }, first, second) {
  const pairedCount = Math.max(countWords(firstMask), countWords(secondMask));
  const omittedCount = countOmittedWords(first, firstMask) + countOmittedWords(second, secondMask);
  return pairedCount >= (omittedCount === 0 ? 1 : 2);
}

function getCheapest(alignments) {
  return alignments.toSorted((left, right) => left.cost - right.cost)[0] ?? null;
}
