import anyAscii from 'any-ascii';

const MAXIMUM_WORD_COUNT = 16;
const MAXIMUM_JOINED_COUNT = 3;

const TITLES = 'mr mrs ms miss mme dr prof sheikh shaikh haji hajji mullah maulavi qari general';
const PARTICLES = 'al el ul ur bin ben ibn binti bint de da del van von the of and';
const LEGAL_FORMS = 'ltd limited llc inc co pty plc sa sarl jsc pjsc ojsc oao ooo ao';
const OPTIONAL_WORDS = new Set([TITLES, PARTICLES, LEGAL_FORMS].join(' ').split(' '));

const LOOKALIKE_LETTERS = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 9: 'g' };

// Each rule merges the letters that romanisations use for one sound. They apply in order.
const SOUND_RULES = [
  [/\d(?=[a-z])/g, (digit) => LOOKALIKE_LETTERS[digit] ?? digit],
  [/t?s?ch|sh/g, 'S'],
  [/d?zh|dj/g, 'j'],
  [/ph/g, 'f'],
  [/kh/g, 'h'],
  [/([dgt])h/g, '$1'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/w/g, 'v'],
  [/j$|[ey]/g, 'i'],
  [/o/g, 'u'],
  [/(.)\1+/g, '$1'],
];

/** Returns the first word of `name` that is not a title or a particle, as it is written. */
export function getFirstName(name) {
  const words = name.split(' ');
  return words.find((word) => !OPTIONAL_WORDS.has(splitWords(word).join(''))) ?? words[0];
}

/**
 * Prepares `text` for compareNames. A set of its words is a bit mask of their indexes.
 *
 * @returns `{ segments, requiredMask }`. A segment is a word, or several written as one.
 *   `requiredMask` leaves out titles, particles and legal forms.
 */
export function parseName(text) {
  const words = splitWords(text);
  const indexes = words.map((_word, index) => index);
  const coreIndexes = indexes.filter((index) => !OPTIONAL_WORDS.has(words[index]));
  // In a name such as "Ben Smith", no word is a particle.
  const requiredIndexes = coreIndexes.length >= 2 ? coreIndexes : indexes;

  return {
    segments: listJoinedIndexes(indexes).map((joined) => createSegment(words, joined)),
    requiredMask: toMask(requiredIndexes),
  };
}

export function splitWords(text) {
  const asciiText = anyAscii(text).toLowerCase().replace(/['`]/g, '');
  return (asciiText.match(/[a-z\d]+/g) ?? []).slice(0, MAXIMUM_WORD_COUNT);
}

export function countWords(mask) {
  return mask === 0 ? 0 : 1 + countWords(mask & (mask - 1));
}

/** Lists each run of adjacent words, and the first word with the last. */
function listJoinedIndexes(indexes) {
  const runs = indexes.flatMap((start) =>
    indexes.slice(start, start + MAXIMUM_JOINED_COUNT).map((end) => indexes.slice(start, end + 1)),
  );
  return indexes.length > 2 ? [...runs, [0, indexes.length - 1]] : runs;
}

function createSegment(words, indexes) {
  const spelling = indexes.map((index) => words[index]).join('');
  const sound = SOUND_RULES.reduce((text, [from, to]) => text.replace(from, to), spelling);
  return {
    mask: toMask(indexes),
    isJoined: indexes.length > 1,
    hasInitial: indexes.some((index) => words[index].length === 1),
    spelling,
    sound,
    consonants: sound.replace(/[aiu]+/g, '-'),
  };
}

function toMask(indexes) {
  return indexes.reduce((mask, index) => mask | (1 << index), 0);
}
