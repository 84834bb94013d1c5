import { UnavailableError } from './errors.js';

const MAXIMUM_WAITING_COUNT = 256;
const WAIT_TIMEOUT_MS = 15_000;
const THROTTLE_WAITING_COUNT = 16;
const THROTTLE_DELAY_MS = 50;
const REFUSAL_DELAY_MS = 1000;

/**
 * Creates `runLimited(key, action)`, which runs at most `concurrency` actions of one key at once in
 * this process. The others wait in order, and throw UnavailableError if that takes too long.
 */
export function createConcurrencyLimiter(concurrency) {
  const statesByKey = new Map();

  async function acquireSlot(key) {
    if (!statesByKey.has(key)) statesByKey.set(key, { activeCount: 0, waiters: new Set() });
    const state = statesByKey.get(key);
    if (state.activeCount < concurrency) state.activeCount += 1;
    else await waitForSlot(state.waiters);
  }

  function releaseSlot(key) {
    const state = statesByKey.get(key);
    const [resumeWaiter] = state.waiters;
    if (resumeWaiter) resumeWaiter();
    else state.activeCount -= 1;
    if (state.activeCount === 0) statesByKey.delete(key);
  }

  return async function runLimited(key, action) {
    await acquireSlot(key);
    try {
      return await action();
    } finally {
      // A long queue drains slowly, because at full speed it would occupy the event loop.
      const isThrottled = statesByKey.get(key).waiters.size >= THROTTLE_WAITING_COUNT;
      if (isThrottled) setTimeout(releaseSlot, THROTTLE_DELAY_MS, key);
      else releaseSlot(key);
    }
  };
}

async function waitForSlot(waiters) {
  if (waiters.size >= MAXIMUM_WAITING_COUNT) {
    // A client that repeats each refused request at once would otherwise occupy the event loop.
    await new Promise((resolve) => setTimeout(resolve, REFUSAL_DELAY_MS));
    throw new UnavailableError(`${MAXIMUM_WAITING_COUNT} actions are already waiting for a slot`);
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      waiters.delete(resume);
      reject(new UnavailableError(`No slot became free in ${WAIT_TIMEOUT_MS} ms`));
    }, WAIT_TIMEOUT_MS);

    function resume() {
      waiters.delete(resume);
      clearTimeout(timer);
      resolve();
    }
    waiters.add(resume);
  });
}
