import { describe, expect, it, vi } from 'vitest';
import { generateReference, parseReference } from '../../src/modules/sending/transfers/references.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

vi.mock('../../src/modules/sending/transfers/references.js', { spy: true });

const { createApprovedUser } = await startTestServer();

async function createTransfer() {
  return sendTransfer(await createApprovedUser({ balances: { AUD: '100' } }), { sendAud: '100' });
}

describe('the reference of a new transfer', () => {
  it('has the prefix and two groups of four characters', async () => {
    expect((await createTransfer()).reference).toMatch(/^BOAB-[A-Z\d]{4}-[A-Z\d]{4}$/);
  });

  it('is generated again if it is in use', async () => {
    const { reference: usedReference } = await createTransfer();
    generateReference.mockClear().mockReturnValueOnce(usedReference);

    const { reference } = await createTransfer();

    expect(generateReference).toHaveNthReturnedWith(2, reference);
  });
});

describe('parseReference', () => {
  it.each([
    'BOAB-7K2M-Q9XW',
    ' boab 7k2m q9xw\u200E',
    'Boab7K2MQ9XW',
    'BOAB–7K2M–Q9XW',
    '7k2m-q9xw',
    '7 K 2 M Q 9 X W',
  ])('reads %j', (text) => {
    expect(parseReference(text)).toBe('BOAB-7K2M-Q9XW');
  });

  it.each(['', 'BOAB', 'BOAB-7K2M-Q9X', '123456789012'])('returns null for %j', (text) => {
    expect(parseReference(text)).toBeNull();
  });
});
