import { randomInt } from 'node:crypto';

export function pickRandom(items) {
  return items[randomInt(items.length)];
}
