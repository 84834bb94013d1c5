import { isWithinOneEdit } from '../../../utils/names/comparison.js';

const AFFIX_LENGTH = 2;
// A segment that fewer names have is enough to make each of them a candidate.
const RARE_NAME_COUNT = 40;

/** Returns a function that lists the few of the parsed `names` that can match a parsed name. */
export function createNameIndex(names) {
  const namesBySound = new Map();
  const soundsByBucket = new Map();
  for (const name of names) {
    for (const segment of name.segments) {
      if (!namesBySound.has(segment.sound)) {
        for (const bucket of listBuckets(segment)) append(soundsByBucket, bucket, segment.sound);
      }
      append(namesBySound, segment.sound, name);
    }
  }

  function listSimilarNames(segment) {
    const { sound, consonants } = segment;
    const sounds = new Set(soundsByBucket.get(consonants));
    for (const length of [sound.length - 1, sound.length, sound.length + 1]) {
      for (const bucket of listAffixBuckets(sound, length)) {
        for (const other of soundsByBucket.get(bucket) ?? []) {
          if (isWithinOneEdit(sound, other)) sounds.add(other);
        }
      }
    }
    return [...sounds].map((similarSound) => namesBySound.get(similarSound));
  }

  return function listCandidates({ segments }) {
    const firstSegments = new Map();
    const candidates = new Set();
    for (const segment of segments) {
      for (const similarNames of listSimilarNames(segment)) {
        const isRare = similarNames.length < RARE_NAME_COUNT;
        for (const name of similarNames) {
          if (!firstSegments.has(name)) firstSegments.set(name, segment);
          if (isRare || firstSegments.get(name) !== segment) candidates.add(name);
        }
      }
    }
    return [...candidates];
  };
}

function listBuckets({ sound, consonants }) {
  return [consonants, ...listAffixBuckets(sound, sound.length)];
}

// One edit leaves the start or the end of a word unchanged.
function listAffixBuckets(sound, length) {
  return [`${sound.slice(0, AFFIX_LENGTH)}${length}<`, `>${length}${sound.slice(-AFFIX_LENGTH)}`];
}

function append(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}
