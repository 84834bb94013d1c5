import { milliseconds } from 'date-fns/milliseconds';

/** Creates a clock that follows the system's until `freezeAt` or `advanceBy` is called. */
export function createSettableClock() {
  let frozenTime = null;

  const now = () => new Date(frozenTime ?? Date.now());
  const freezeAt = (instant) => {
    frozenTime = new Date(instant).getTime();
  };

  return {
    now,
    freezeAt,
    /** Moves the clock by `duration`, such as `{ days: 1, seconds: 5 }`. A day is 24 hours. */
    advanceBy: (duration) => freezeAt(now().getTime() + milliseconds(duration)),
    unfreeze() {
      frozenTime = null;
    },
  };
}
