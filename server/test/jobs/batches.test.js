import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { processInBatches } from '../../src/jobs/batches.js';
import { createLogger } from '../../src/logger.js';

const context = { logger: createLogger({ level: 'silent' }) };
const ROWS = Array.from({ length: 20 }, (_value, index) => ({ sequence: index + 1 }));

async function selectRows({ afterSequence, rowLimit }) {
  return ROWS.filter(({ sequence }) => sequence > afterSequence).slice(0, rowLimit);
}

describe('processInBatches', () => {
  it('processes every row once, even after one has failed', async () => {
    const processRow = vi.fn(async () => {}).mockRejectedValueOnce(new Error('Row is invalid'));

    await processInBatches(context, selectRows, processRow);

    expect(processRow.mock.calls.flat()).toEqual(ROWS);
  });

  it('processes every later row while the first is still in progress', async () => {
    const finishedSequences = [];
    async function processRow({ sequence }) {
      // The other rows need only microtasks, which all run before the next event loop turn.
      if (sequence === 1) await setImmediate();
      finishedSequences.push(sequence);
    }

    await processInBatches(context, selectRows, processRow);

    expect(finishedSequences.at(-1)).toBe(1);
  });
});
