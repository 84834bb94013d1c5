import { describe, expect, it, onTestFinished } from 'vitest';
import { createSettableClock } from '../../dev/settableClock.js';
import { startVerifiedClock } from '../../src/db/verifiedClock.js';
import { startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

async function startClocks() {
  const clock = createSettableClock();
  const verifiedClock = await startVerifiedClock({ ...context, clock });
  onTestFinished(verifiedClock.stop);
  return { clock, verifiedClock };
}

describe('the verified clock', () => {
  it("tells the time while it is within a minute of the database's", async () => {
    const { clock, verifiedClock } = await startClocks();

    clock.advanceBy({ seconds: 30 });

    expect(verifiedClock.now()).toEqual(clock.now());
  });

  it.each([90, -90])('throws as soon as it jumps by %i seconds', async (seconds) => {
    const { clock, verifiedClock } = await startClocks();

    clock.advanceBy({ seconds });

    expect(verifiedClock.now).toThrow("differs from the database's");
  });

  it('tells the time again once it has been corrected', async () => {
    const { clock, verifiedClock } = await startClocks();
    clock.advanceBy({ years: 1 });
    expect(verifiedClock.now).toThrow();

    clock.freezeAt(Date.now());

    expect(verifiedClock.now()).toEqual(clock.now());
  });
});
