import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createConcurrencyLimiter } from '../../src/concurrencyLimiter.js';
import { UnavailableError } from '../../src/errors.js';

/** Returns a limiter whose only slot for the key `busy` is taken until `release` is called. */
async function createBusyLimiter() {
  const runLimited = createConcurrencyLimiter(1);
  const release = await new Promise((onStart) => runLimited('busy', () => new Promise(onStart)));
  return { runLimited, release };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('the concurrency limiter', () => {
  it('runs another key at once, and the waiting actions in order', async () => {
    const { runLimited, release } = await createBusyLimiter();
    const names = [];
    const results = ['first', 'second'].map((name) => runLimited('busy', () => names.push(name)));

    await runLimited('other', () => names.push('other'));
    release();

    await Promise.all(results);
    expect(names).toEqual(['other', 'first', 'second']);
  });

  it('pauses between the actions of a long queue', async () => {
    const { runLimited, release } = await createBusyLimiter();
    const action = vi.fn();
    for (let index = 0; index < 100; index += 1) runLimited('busy', action);

    release();
    await vi.advanceTimersByTimeAsync(100);

    expect(action).toHaveBeenCalledTimes(2);
  });

  it('refuses an action when 256 are waiting, after a pause of one second', async () => {
    const { runLimited } = await createBusyLimiter();
    for (let index = 0; index < 256; index += 1) runLimited('busy', () => {});
    const onError = vi.fn();

    runLimited('busy', () => {}).catch(onError);
    await vi.advanceTimersByTimeAsync(999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.any(UnavailableError));
  });

  it('ends a wait of 15 seconds, and gives the slot to a later action', async () => {
    const { runLimited, release } = await createBusyLimiter();
    const result = runLimited('busy', () => {});

    vi.advanceTimersByTime(15_000);

    await expect(result).rejects.toThrow(UnavailableError);
    release();
    expect(await runLimited('busy', () => 'ran')).toBe('ran');
  });
});
